export * from './dialect';
export * from './prepared';
export type * from './tables';
export * from './tables/columns';
