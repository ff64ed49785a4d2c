export * from './basics';
export * from './custody';
export * from './documents';
export * from './events';
export * from './gear';
export * from './reminders';
export * from './sync';
export * from './team';
