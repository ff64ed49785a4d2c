export * from './actions';
export * from './checkouts';
export * from './dueTimes';
export * from './history';
export * from './rules';
