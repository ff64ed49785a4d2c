import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export const fates = [
  'arrives',
  'requestLost',
  'replyLost',
  'requestLate',
  'replyLate',
  'repeated',
] as const;

/** One device's bad connection: an HTTP proxy on loopback that deals each request the next fate in `script`. */
export async function startLink(serverUrl) {
  const held: (() => Promise<unknown>)[] = [];
  let stall = () => {};
  const link = {
    url: '',
    online: true,
    script: [] as (typeof fates)[number][],
    /** Resolves when a reply is being held back, so that its device can get no further. */
    stalled: Promise.resolve(),
    /** Lets everything that was delayed through. */
    async release() {
      watchForStall();
      for (const deliver of held.splice(0)) await deliver();
    },
    watchForStall,
    stop: () => proxy.close().closeAllConnections(),
  };

  function watchForStall() {
    link.stalled = new Promise(resolve => (stall = resolve));
  }

  const proxy = createServer(async (request, response) => {
    const body = await buffer(request);
    const { host, connection, ...headers }: any = request.headers;
    async function forward() {
      const reply = await fetch(serverUrl + request.url, {
        method: request.method,
        headers,
        body: body.length ? body : undefined,
      });
      return { status: reply.status, text: await reply.text() };
    }
    const answer = ({ status, text }) => response.writeHead(status).end(text);

    switch (link.online ? (link.script.shift() ?? 'arrives') : 'requestLost') {
      case 'arrives':
        return answer(await forward());
      case 'repeated':
        held.push(forward);
        return answer((await Promise.all([forward(), forward()]))[1]);
      case 'replyLate': {
        const reply = await forward();
        held.push(async () => answer(reply));
        return stall();
      }
      case 'replyLost':
        await forward();
        return response.destroy();
      case 'requestLate':
        held.push(forward);
        return response.destroy();
      case 'requestLost':
        return response.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  link.url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  watchForStall();
  return link;
}
