export interface MediaTables {
  /** One row for each photo whose files are on disk. */
  media: {
    workspaceId: string;
    key: string;
    /** A member. */
    uploaderId: string;
    createdAt: number;
  };
}
