import type { PermissionState, Position } from './contracts';

const FRESH_FOR_MS = 5 * 60_000;
const RENEW_EVERY_MS = 2 * 60_000;

/** For the platform's position call. High accuracy means GPS, which needs no network. */
export const fixOptions = {
  enableHighAccuracy: true,
  maximumAge: 60_000,
  timeout: 30_000,
};

interface Fix {
  timestamp: number;
  coords: { latitude: number; longitude: number };
}

interface Locator {
  permission(): Promise<PermissionState>;
  ask(): Promise<PermissionState>;
  locate(onFix: (fix: Fix) => void): void;
  onForeground(listener: () => void): () => void;
}

/** Renews the fix on a timer: a platform's own watch is silent while one stands still. */
export function keptPosition(locator: Locator): Position {
  let latest: Fix | null = null;
  let watchers = 0;

  async function renew(): Promise<void> {
    if ((await locator.permission()) !== 'granted') latest = null;
    else if (watchers > 0) locator.locate(fix => (latest = fix));
  }

  return {
    permission: locator.permission,

    async ask() {
      const state = await locator.ask();
      await renew();
      return state;
    },

    watch() {
      watchers += 1;
      const timer = setInterval(renew, RENEW_EVERY_MS);
      const stopListening = locator.onForeground(renew);
      void renew();
      return () => {
        watchers -= 1;
        clearInterval(timer);
        stopListening();
      };
    },

    recent: () =>
      latest && Date.now() - latest.timestamp < FRESH_FOR_MS
        ? { lat: latest.coords.latitude, lng: latest.coords.longitude }
        : null,
  };
}
