export type SharingRoutes = {
  Collaborators: undefined;
  /** The id is that of our own share with them. */
  Collaborator: { id: string };
  ShareCode: undefined;
  BorrowForm: { shareId: string };
  BorrowRequest: { id: string };
};
