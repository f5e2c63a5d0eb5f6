export * from './hooks';
export { getDraftOptions } from './selectors';
