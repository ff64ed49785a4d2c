export type LibraryRoutes = {
  Repairs: undefined;
  RepairHistory: { id: string };
  Categories: undefined;
  Locations: undefined;
};
