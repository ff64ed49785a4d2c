export * from './events';
export * from './loadOut';
export * from './manifest';
export * from './reservations';
export * from './tasks';
