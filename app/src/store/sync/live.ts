import type { ApiClient } from '../api/client';
import { retryDelay } from './backoff';

export interface Live {
  /** Connects afresh, since a socket that outlived its network looks open and stays silent. */
  wake(): void;
  stop(): void;
}

/** Keeps a socket open on which the server says that something changed. */
export function listenLive(
  api: ApiClient,
  workspaceId: string,
  onNudge: () => void,
): Live {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function connect(): void {
    clearTimeout(timer);
    if (socket || stopped) return;
    const opened = (socket = new WebSocket(
      `${api.serverUrl.replace(/^http/, 'ws')}/live`,
    ));
    opened.onopen = () =>
      api.accessToken().then(
        accessToken =>
          opened.send(JSON.stringify({ accessToken, workspaceId })),
        () => opened.close(),
      );
    opened.onmessage = () => {
      failures = 0;
      onNudge();
    };
    opened.onclose = ({ code }) => {
      if (stopped || socket !== opened) return;
      socket = undefined;
      // A refusal: the sync that follows renews the token, or learns that access has ended.
      if (code >= 4000) onNudge();
      timer = setTimeout(connect, retryDelay((failures += 1)));
    };
  }

  connect();
  return {
    wake() {
      const doubted = socket;
      if (doubted?.readyState === WebSocket.CONNECTING) return;
      socket = undefined;
      doubted?.close();
      connect();
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      socket?.close();
    },
  };
}
