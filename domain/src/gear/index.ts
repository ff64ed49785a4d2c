export * from './codes';
export * from './families';
export * from './filters';
export * from './groupings';
export * from './items';
export * from './removal';
