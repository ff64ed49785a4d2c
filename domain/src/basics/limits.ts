export const limits = {
  itemsPerAction: 1000,
  photosPerRecord: 8,
  photoBytes: 25 * 1024 * 1024,
  importRows: 50_000,
  importBytes: 20 * 1024 * 1024,
  nameLength: 200,
  noteLength: 10_000,
  freePlanMembers: 1,
  freePlanItems: 50,
} as const;
