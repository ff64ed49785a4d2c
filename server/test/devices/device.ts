import { newId } from '@gear-tracker/domain';

import { openCache } from '@app/platform/cache';
import { inTurn } from '@app/platform/inTurn';
import { createApiClient } from '@app/store/api/client';
import { openReplica } from '@app/store/replica';
import { selectCustody } from '@app/store/selectors/custody';

import { startLink } from './link';

const neverCalls = () => () => {};

function unexpected() {
  throw new Error('A device lost its access.');
}

/** A person's phone without its screens: the app's own store, outbox, API client and SQLite cache. */
export async function startDevice(
  { url, workspaceId, memberId, accessToken, refreshToken },
  stored: Record<string, string> = {},
) {
  const link = await startLink(url);
  const cache = await openCache(newId());
  await cache.write({ put: stored });
  const secrets: any = { load: async () => ({ accessToken, refreshToken }) };

  async function launch() {
    const thisLaunch = newId();
    let killed = false;
    const replica = await openReplica({
      identity: { workspaceId, memberId },
      cache: {
        read: cache.read,
        write: batch =>
          killed ? Promise.reject(new Error('Killed.')) : cache.write(batch),
      },
      api: createApiClient({
        serverUrl: link.url,
        secrets,
        userId: () => undefined,
        onSessionEnded: unexpected,
      }),
      host: {
        exclusive: (name, job) => inTurn(thisLaunch + name, job),
        tellOtherTabs() {},
        onOtherTabs: neverCalls,
        watchOnline: neverCalls,
        onForeground: neverCalls,
      },
      position: { recent: () => device.position },
      onRemoved: unexpected,
    });
    function kill() {
      killed = true;
      return replica.close();
    }
    return { replica, kill };
  }

  const device = {
    ...(await launch()),
    link,
    memberId,
    position: null,
    /** The confirm that Undo would take back. */
    undoable: undefined,
    state: () => device.replica.store.getState(),
    view: () => selectCustody(device.state()),
    /** Syncs as far as the link allows. */
    settle: () => Promise.race([device.replica.sync(), link.stalled]),
    async restart() {
      await device.kill();
      link.watchForStall();
      Object.assign(device, await launch(), { undoable: undefined });
    },
    async stop() {
      await device.kill();
      link.stop();
    },
  };
  return device;
}
