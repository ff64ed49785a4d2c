export * from './fonts';
export * from './metrics';
export * from './navigationTheme';
export * from './palette';
export * from './useTheme';
