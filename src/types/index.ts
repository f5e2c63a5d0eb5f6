export * from './design';
export * from './entitlement';
export * from './geometry';
export * from './photo';
export * from './product';
