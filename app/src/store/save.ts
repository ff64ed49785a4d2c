import { newId } from '@gear-tracker/domain';

import { type Call, Unreachable } from './api/client';
import type { Outbox } from './outbox/Outbox';
import type { Loop } from './sync/loop';

/**
 * An edit that needs a connection. It resolves once its result is in the local records.
 * Sent again after a timeout, it keeps its key, so it is never applied twice.
 */
export type Save = <T>(
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  body?: unknown,
) => Promise<T>;

export function createSave(
  call: <T>(call: Call) => Promise<T>,
  outbox: Outbox,
  loop: Loop,
): Save {
  const unanswered = new Map<string, string>();
  return async <T>(
    method: Call['method'],
    url: string,
    body?: unknown,
  ): Promise<T> => {
    // The edit may rest on a queued action, such as clearing a repair that was just flagged.
    const failure = outbox.next ? await loop.run() : null;
    if (failure && outbox.next) throw failure;

    const request = JSON.stringify([method, url, body]);
    const key = unanswered.get(request) ?? newId(20);
    unanswered.delete(request);
    const result = await call<T>({
      method,
      url,
      body,
      headers: { 'idempotency-key': key },
    }).catch((error: unknown) => {
      if (error instanceof Unreachable) unanswered.set(request, key);
      throw error;
    });
    await loop.run();
    return result;
  };
}
