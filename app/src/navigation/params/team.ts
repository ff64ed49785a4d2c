export type TeamRoutes = {
  Member: { id: string };
  MemberAccess: { id: string };
  Roles: undefined;
  /** Without an id it creates a role. */
  RoleForm: { id?: string } | undefined;
  Settings: undefined;
  WorkspaceForm: undefined;
  Password: undefined;
};
