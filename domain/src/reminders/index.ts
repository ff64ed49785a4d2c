export * from './concerns';
export * from './schedule';
export * from './wording';
export * from './zones';
