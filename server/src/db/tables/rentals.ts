export type RentalTables = Record<never, never>;
