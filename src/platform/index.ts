export type * from './billing';
export type * from './device';
export type * from './media';
export type * from './storage';
export * from './PlatformError';
export * from './PlatformServices';
