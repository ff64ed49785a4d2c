export * from './links';
export * from './merge';
