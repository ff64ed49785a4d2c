import { sqlite } from '../../test/native/quickSqlite';
import { openCache } from './cache';

const entries = async (cache, prefix = '') => [...(await cache.read(prefix))];

test('reads the keys with a prefix in order, taking no character as a wildcard', async () => {
  const cache = await openCache('prefixes');
  await cache.write({
    put: { 'a_/2': '{"name":"Ü 🎥"}', 'a_/1': '007', 'ab/1': 'x', a_0: 'y' },
  });
  expect(await entries(cache, 'a_/')).toEqual([
    ['a_/1', '007'],
    ['a_/2', '{"name":"Ü 🎥"}'],
  ]);
});

test('removes before it puts, and leaves other caches alone', async () => {
  const [cache, other] = [await openCache("a'/b"), await openCache('other')];
  await other.write({ put: { 'item/1': 'theirs' } });
  await cache.write({
    put: { 'item/1': 'old', 'item/2': 'old', a: '', b: '' },
  });
  await cache.write({
    removePrefix: 'item/',
    remove: ['a'],
    put: { 'item/2': 'new' },
  });
  expect(await entries(cache)).toEqual([
    ['b', ''],
    ['item/2', 'new'],
  ]);
  expect(await entries(other)).toEqual([['item/1', 'theirs']]);
});

test('of two writes on the same condition, only the first is made', async () => {
  const cache = await openCache('race');
  const onlyIf = { key: 'cursor', value: undefined };
  const written = await Promise.all(
    ['1', '2'].map(cursor => cache.write({ onlyIf, put: { cursor } })),
  );
  expect(written).toEqual([true, false]);
  expect(await entries(cache)).toEqual([['cursor', '1']]);
});

test('a write that cannot be committed fails whole, and the next one works', async () => {
  const cache = await openCache('full');
  await cache.write({ put: { kept: '1' } });
  sqlite.failNext = /COMMIT/;
  await expect(
    cache.write({ remove: ['kept'], put: { lost: '2' } }),
  ).rejects.toThrow('full');
  await cache.write({ put: { next: '3' } });
  expect([...(await cache.read('')).keys()]).toEqual(['kept', 'next']);
});

test('a large batch is on disk after a restart', async () => {
  const put = Object.fromEntries(
    Array.from({ length: 40_000 }, (_, n) => [`item/${n}`, `${n}`]),
  );
  await (await openCache('large')).write({ put });
  expect(sqlite.database.pragma('synchronous', { simple: true })).toBe(2);

  jest.resetModules();
  const reopened = await require('./cache').openCache('large');
  expect((await reopened.read('item/')).size).toBe(40_000);
});
