export * from './plan';
export * from './tray';
