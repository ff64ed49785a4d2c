export * from './flow';
export * from './labels';
export * from './marks';
export * from './stocks';
export type { Column, Table } from './table';
export { isWestern, westernPart } from './typeset';
