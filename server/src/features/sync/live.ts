import type { WebSocket } from '@fastify/websocket';
import type * as z from 'zod';

import {
  idSchema,
  liveHelloSchema,
  Refusal,
  refuse,
} from '@gear-tracker/domain';

import { admit } from '@server/spine/admit';
import type { Services } from '@server/spine/context';

const helloSchema = liveHelloSchema.extend({ workspaceId: idSchema });
const helloTimeout = 10_000;
const heartbeat = 30_000;
const changed = JSON.stringify({ changed: true });

/** Close codes are 4000 plus the HTTP status of the refusal. */
const closeCodeFor = (error: unknown): number =>
  error instanceof Refusal ? 4000 + error.status : 1011;

function readHello(message: string): z.output<typeof helloSchema> {
  try {
    return helloSchema.parse(JSON.parse(message));
  } catch {
    throw refuse.invalid('message', 'Send an access token and a workspace.');
  }
}

async function subscribe(
  services: Services,
  socket: WebSocket,
  message: string,
): Promise<void> {
  const { accessToken, workspaceId } = readHello(message);
  const caller = services.vault.readAccessToken(accessToken);
  const checkAccess = (): Promise<unknown> =>
    admit(services, services.db, caller, workspaceId);
  const checkAgain = (): void =>
    void checkAccess().catch(error => socket.close(closeCodeFor(error)));
  await checkAccess();
  if (socket.readyState !== socket.OPEN) return;

  const stopListening = services.nudges.listen(
    workspaceId,
    ({ accessChanged }) => {
      socket.send(changed);
      if (accessChanged) checkAgain();
    },
  );
  let answered = true;
  const pulse = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    checkAgain();
  }, heartbeat);
  socket.on('pong', () => (answered = true));
  socket.on('close', () => {
    stopListening();
    clearInterval(pulse);
  });
  // Covers whatever changed while the device was not listening.
  socket.send(changed);
}

/** The token comes in the first message, because addresses end up in logs. */
export function serveLive(services: Services, socket: WebSocket): void {
  const impatience = setTimeout(() => socket.terminate(), helloTimeout);
  socket.on('close', () => clearTimeout(impatience));
  socket.once('message', message => {
    clearTimeout(impatience);
    subscribe(services, socket, String(message)).catch(error =>
      socket.close(closeCodeFor(error)),
    );
  });
}
