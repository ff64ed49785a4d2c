import { newWorkspace } from '../client';

// Each file in ../world gives the walk one feature's records. It may export:
//
//   seed(admin, services)  makes them, and resolves to { ids, routes? }.
//     ids      { item: id } fills /items/{id}, itemId, itemIds and scopeItemIds.
//     routes   { 'POST /returns': { ids?, body? } } where one route needs other records,
//              or fields that its schema does not say how to fill.
//   publicRoutes           those that need no token.
const features = Object.values<any>(
  import.meta.glob('../world/*.ts', { eager: true }),
);

export const publicRoutes = features.flatMap(
  feature => feature.publicRoutes ?? [],
);

/** A workspace that holds every feature's records. */
export async function seedWorld(server) {
  const admin = await newWorkspace(server.url);
  const ids = {};
  const routes = {};
  for (const { seed } of features) {
    const seeded = await seed?.(admin, server.services);
    Object.assign(ids, seeded?.ids);
    Object.assign(routes, seeded?.routes);
  }
  return {
    admin,
    bodyFor: route => routes[route]?.body,
    /** The record that a field or a part of a path names, if one was seeded. */
    idFor(route, name) {
      const known = { ...ids, ...routes[route]?.ids };
      const noun = name
        .replace(/Ids?$|-/g, '')
        .replace(/ies$/, 'y')
        .replace(/s$/, '')
        .toLowerCase();
      const [closest] = Object.keys(known)
        .filter(key => noun.endsWith(key.toLowerCase()))
        .sort((a, b) => b.length - a.length);
      return known[closest];
    },
  };
}

/** Background jobs write these whenever they please. */
const keptByJobs = ['reminded', 'reminderChecks'];

/** Every row of these workspaces. */
export async function contentsOf(db, workspaceIds) {
  const contents = {};
  for (const { name, columns } of await db.introspection.getTables()) {
    const column = name === 'workspaces' ? 'id' : 'workspaceId';
    if (keptByJobs.includes(name)) continue;
    if (!columns.some(other => other.name === column)) continue;
    const rows = await db
      .selectFrom(name)
      .selectAll()
      .where(column, 'in', workspaceIds)
      .execute();
    contents[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return contents;
}
