export * from './codes';
export * from './groupings';
export * from './items';
