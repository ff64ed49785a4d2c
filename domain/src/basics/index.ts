export * from './ads';
export * from './ids';
export * from './limits';
export * from './lists';
export * from './money';
export * from './refusal';
export * from './text';
export * from './time';
