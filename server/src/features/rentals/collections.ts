import { type Collection, nothing } from '@server/spine/collection';

export const clients: Collection<'clients'> = {
  kind: 'clients',
  noun: 'client',
  permission: 'rental.manage',
  inScope: () => nothing,
  present: (_context, rows) => rows.map(({ rev: _rev, ...client }) => client),
};

export const rentalCollections = { clients };
