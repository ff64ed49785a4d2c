export * from './cells';
export * from './columns';
export * from './contract';
export * from './csv';
export * from './gearRows';
