import { afterAll, expect, test } from 'vitest';

import { Client, signUp } from '../client';
import { startTestServer } from '../server';
import { listOperations } from './requests';
import { roles, rolesByRoute } from './roleTable';
import { contentsOf, seedWorld } from './world';

const server = await startTestServer();
afterAll(() => server.stop());

const operations = (await listOperations(new Client(server.url))).filter(
  ({ inWorkspace }) => inWorkspace,
);
const people = await Promise.all(roles.map(role => signUp(server.url, role)));

/** A world in which each of `people` has their role. The freelancer is granted what the route concerns. */
async function staffedWorld(route) {
  const world = await seedWorld(server);
  const { admin, idFor } = world;
  const scope = {
    scopeItemIds: [idFor(route, 'item')],
    scopeEventIds: [idFor(route, 'event')],
  };
  for (const [index, role] of roles.entries()) {
    const { token } = await admin.invite(
      role,
      role,
      role === 'Freelancer' ? scope : {},
    );
    await people[index].post('/invites/accept', { token });
  }
  return world;
}

const readOnlyWorld = await staffedWorld('');

test('the table has a row for each route, and no other', () => {
  expect([...rolesByRoute.keys()].sort()).toEqual(
    operations.map(({ route }) => route).sort(),
  );
});

test.each(operations.map(operation => [operation.route, operation]))(
  '%s',
  async (route, { method, path, body }) => {
    const permitted = rolesByRoute.get(route) ?? [];
    const world =
      method === 'GET'
        ? readOnlyWorld
        : await staffedWorld(permitted.includes('Freelancer') ? route : '');
    const { workspaceId } = world.admin;
    const sendAs = role =>
      people[roles.indexOf(role)].send(method, path(world), body(world), {
        'x-workspace-id': workspaceId,
      });

    const before = await contentsOf(server.services.db, [workspaceId]);
    for (const role of roles.filter(other => !permitted.includes(other))) {
      // What lies outside a scope is not found, which comes before not allowed.
      expect(role === 'Freelancer' ? [403, 404] : [403], role).toContain(
        (await sendAs(role)).status,
      );
    }
    expect(await contentsOf(server.services.db, [workspaceId])).toEqual(before);

    // The least powerful goes first, while the record is untouched.
    for (const role of [...permitted].reverse()) {
      const { status } = await sendAs(role);
      expect(status, role).not.toBe(403);
      expect(status, role).toBeLessThan(500);
    }
  },
);
