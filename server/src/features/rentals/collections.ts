export const rentalCollections = {};
