export * from './events';
export * from './reservations';
export * from './tasks';
