import { afterAll, describe, expect, test } from 'vitest';

import { Client, sendRaw } from '../client';
import { startTestServer } from '../server';
import { listOperations } from './requests';
import { contentsOf, publicRoutes, seedWorld } from './world';

const server = await startTestServer();
afterAll(() => server.stop());

const stranger = new Client(server.url);
const theirs = await seedWorld(server);
const readOnlyWorld = await seedWorld(server);
const worldFor = method =>
  method === 'GET' ? readOnlyWorld : seedWorld(server);
const operations = await listOperations(stranger);

const oddText = [
  'a\0b',
  'half \ud83c',
  '\ufdfa'.repeat(200),
  "'; --%_\\",
  'x'.repeat(10_001),
  '',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '9'.repeat(30),
];
const oddNumbers = [1e308, -1, 2 ** 53, 5e-324];
const notJson = ['{"name": ', '{"__proto__": {"a": 1}}', '\0'];

function expectRefusal({ status, body }, statuses, about) {
  expect(statuses, `${about}: ${JSON.stringify(body)}`).toContain(status);
  expect(body, about).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
}

test('every public route is in the document', () => {
  expect(operations.map(({ route }) => route)).toEqual(
    expect.arrayContaining(publicRoutes),
  );
});

async function refusesStrangers({ route, method, path, body }) {
  for (const authorization of ['', 'Bearer not.a.token']) {
    const reply = await stranger.send(method, path(theirs), body(theirs), {
      authorization,
      'x-workspace-id': theirs.admin.workspaceId,
    });
    expectRefusal(reply, [401], route);
  }
}

async function sealsWorkspaces(operation) {
  const { route, method, path, body, leaves, pathNames } = operation;
  const ours = await worldFor(method);
  const send = (...request) => ours.admin.send(method, ...request);
  const contents = () =>
    contentsOf(server.services.db, [
      ours.admin.workspaceId,
      theirs.admin.workspaceId,
    ]);
  const before = await contents();

  const intruding = await send(path(theirs), body(theirs), {
    'x-workspace-id': theirs.admin.workspaceId,
  });
  expectRefusal(intruding, [404], 'their workspace');
  for (const foreign of pathNames) {
    const idFor = name => (name === foreign ? theirs : ours).idFor(route, name);
    expect(idFor(foreign), `Seed ${foreign} in test/world`).toBeDefined();
    expectRefusal(await send(path(ours, idFor), body(ours)), [404], foreign);
  }
  const idLeaves = leaves.filter(({ isId }) => isId);
  for (const leaf of idLeaves) {
    const id = theirs.idFor(route, leaf.name) ?? theirs.admin.workspaceId;
    expectRefusal(
      await send(path(ours), body(ours, leaf, id)),
      [404],
      leaf.name,
    );
  }
  expect(await contents()).toEqual(before);

  // Shows that it was the foreign id that was refused, and not the rest of the request.
  if (!pathNames.length && !idLeaves.length) return;
  const own = await send(path(ours), body(ours));
  if (own.status >= 400) expectRefusal(own, [409], 'our own ids');
}

async function survivesBadInput(operation) {
  const { method, path, body, leaves, pathNames, queryNames } = operation;
  const world = await worldFor(method);
  const send = (...request) => world.admin.send(method, ...request);
  const expectNoFailure = (reply, about) =>
    expect(reply.status, JSON.stringify(about).slice(0, 80)).toBeLessThan(500);

  if (method !== 'GET') {
    const raw = options => sendRaw(world.admin, method, path(world), options);
    for (const text of notJson) expectRefusal(await raw({ text }), [400], text);
    expectRefusal(await raw({ length: 2 ** 30 }), [413], 'a huge body');
  }
  for (const wrong of leaves.length ? [[], 'text', 7] : [])
    expectRefusal(await send(path(world), wrong), [400], `body ${wrong}`);
  for (const id of pathNames.length ? ['%00', '%zz', 'x'.repeat(500)] : [])
    expectRefusal(
      await send(
        path(world, () => id),
        body(world),
      ),
      [400, 404],
      id,
    );
  for (const leaf of leaves) {
    const sendWith = value => send(path(world), body(world, leaf, value));
    expectRefusal(await sendWith([[]]), [400], leaf.name);
    const odd = { string: oddText, number: oddNumbers, integer: oddNumbers };
    for (const value of [...(odd[leaf.type] ?? []), null])
      expectNoFailure(await sendWith(value), [leaf.name, value]);
  }
  for (const name of queryNames) {
    for (const value of [...oddText, ...oddNumbers]) {
      const query = { [name]: value };
      expectNoFailure(
        await send(path(world, undefined, query), body(world)),
        query,
      );
    }
  }
  expectNoFailure(await send(path(world), body(world)), 'a valid request');
}

for (const operation of operations) {
  describe(operation.route, () => {
    if (!publicRoutes.includes(operation.route))
      test('needs a token', () => refusesStrangers(operation));
    if (operation.inWorkspace)
      test('does not reach into another workspace', () =>
        sealsWorkspaces(operation));
    test('refuses bad input without failing', () =>
      survivesBadInput(operation));
  });
}
