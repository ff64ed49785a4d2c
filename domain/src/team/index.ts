export * from './accounts';
export * from './members';
export * from './permissions';
export * from './workspaces';
