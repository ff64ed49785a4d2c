export * from './http';
export type * from './tool';
