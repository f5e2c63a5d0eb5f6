export * from './design';
export * from './entitlement';
export * from './geometry';
export * from './outcome';
export * from './photo';
export * from './product';
export * from './settings';
