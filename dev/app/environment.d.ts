declare module '*.css';

interface ImportMeta {
  readonly env: { readonly VITE_API_URL: string };
}
