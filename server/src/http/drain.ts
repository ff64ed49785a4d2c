import type { FastifyInstance } from 'fastify';

import { unavailable } from './errors';

const goingAway = 1001;
const sweepInterval = 50;
const socketPatience = 1000;
/** Under the ten seconds that container runtimes wait before they kill. */
const requestPatience = 8000;

/** Devices reconnect by themselves. One that has lost its signal would never answer the close. */
export function closeLiveSockets(
  this: FastifyInstance,
  done: () => void,
): void {
  for (const socket of this.websocketServer.clients) {
    socket.close(goingAway);
    setTimeout(() => socket.terminate(), socketPatience).unref();
  }
  this.websocketServer.close();
  done();
}

/** On closing, requests in flight finish and later ones are told to come back. */
export function drainOnClose(fastify: FastifyInstance): void {
  const { server } = fastify;
  let closing = false;
  fastify.addHook('onRequest', (_request, _reply, done) =>
    done(
      closing
        ? unavailable('The server is restarting. Try again in a moment.')
        : undefined,
    ),
  );
  fastify.addHook('preClose', async () => {
    closing = true;
    // A kept-alive connection would otherwise stay open long after its last reply.
    const sweep = setInterval(
      () => server.closeIdleConnections(),
      sweepInterval,
    ).unref();
    const cutOff = setTimeout(
      () => server.closeAllConnections(),
      requestPatience,
    ).unref();
    server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(cutOff);
    });
  });
}
