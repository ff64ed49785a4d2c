export * from './events';
export * from './reservations';
