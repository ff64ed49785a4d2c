import { once } from 'node:events';
import { createServer } from 'node:http';

import { secrets } from '@app/platform/secrets';

import { createApiClient, Unreachable } from './client';

const stale = { accessToken: 'stale', refreshToken: 'first' };
const fresh = { accessToken: 'fresh', refreshToken: 'second' };
const session = { ...fresh, user: { id: 'sam' } };
const unauthorized = { code: 'unauthorized', message: 'Sign in to continue.' };

const send = (response, status, body) =>
  response.writeHead(status).end(JSON.stringify(body));

let server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** A client with a stale token, at a server that answers refreshes as given. */
async function start(answerRefresh) {
  const onRefresh = jest.fn(answerRefresh);
  server = createServer(({ url, headers }, response) => {
    if (url === '/auth/refresh') onRefresh(response);
    else if (url === '/auth/logout' || headers.authorization === 'Bearer fresh')
      send(response, 200, { url });
    else if (url !== '/silent') send(response, 401, unauthorized);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await secrets.save(stale);
  const onSessionEnded = jest.fn();
  const api = createApiClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    secrets,
    userId: () => 'sam',
    onSessionEnded,
  });
  return { api, onRefresh, onSessionEnded };
}

test('calls in flight share one refresh', async () => {
  const { api, onRefresh } = await start(reply => send(reply, 200, session));
  const calls = Array.from({ length: 12 }, (_, n) => ({ url: `/${n}` }));
  expect(await Promise.all(calls.map(call => api.call(call)))).toEqual(calls);
  expect(onRefresh).toHaveBeenCalledTimes(1);
  expect(await secrets.load()).toEqual(fresh);
});

test('a refused refresh ends the session', async () => {
  const { api, onSessionEnded } = await start(reply =>
    send(reply, 401, unauthorized),
  );
  await expect(api.call({ url: '/me' })).rejects.toMatchObject({ status: 401 });
  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});

test.each([
  ['a captive portal’s page', reply => reply.end('<h1>Hotel Wi-Fi</h1>')],
  ['a proxy’s own 401', reply => reply.writeHead(401).end('<h1>No</h1>')],
  ['a 503', reply => send(reply, 503, { code: 'busy', message: 'Busy.' })],
  ['a dropped connection', reply => reply.destroy()],
  ['a timeout', () => {}, { url: '/silent', timeout: 20 }],
])('%s signs nobody out', async (...[, answer, call = { url: '/me' }]) => {
  const { api, onSessionEnded } = await start(answer);
  await expect(api.call(call)).rejects.toBeInstanceOf(Unreachable);
  expect(onSessionEnded).not.toHaveBeenCalled();
  expect(await secrets.load()).toEqual(stale);
});

test('a refresh that ends after signing out stores nothing', async () => {
  const { api } = await start(async reply => {
    await api.signOut();
    send(reply, 200, session);
  });
  await expect(api.refresh()).rejects.toBeInstanceOf(Unreachable);
  expect(await secrets.load()).toBeNull();
});
