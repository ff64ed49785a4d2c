import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Retries `check` until it stops throwing. */
export const eventually = check =>
  vi.waitFor(check, { timeout: 60_000, interval: 20 });

/** A device's live connection. `closed` resolves to the close code. */
export async function openLive({ url, accessToken, workspaceId }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  const closed = new Promise(resolve => socket.on('close', resolve));
  /** Call it before the change that it waits for. */
  const nextNudge = () =>
    once(socket, 'message').then(([message]) => JSON.parse(message));
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken, workspaceId }));
  await Promise.race([nextNudge(), closed]);
  return { closed, nextNudge };
}
