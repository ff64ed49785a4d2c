import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Serves `answer`, which gives `[status, body, headers]`. `faults` holds the switches: calls to refuse with 429, and which write from now fails. */
export async function serve(answer) {
  const faults = { rateLimited: 0, failAtWrite: 0 };
  let url = '';
  const server = createServer(async (request, response) => {
    const sent = JSON.parse((await text(request)) || '{}');
    let reply;
    if (faults.rateLimited > 0) {
      faults.rateLimited -= 1;
      reply = [429, {}, { 'retry-after': '0' }];
    } else if (request.method !== 'GET' && --faults.failAtWrite === 0)
      reply = [500, {}];
    else reply = answer(request, new URL(url + request.url), sent);
    const [status, body, headers] = reply;
    response.writeHead(status, headers).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${(server.address() as any).port}`;
  return {
    url,
    faults,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
