import type { PermissionState } from './contracts';
import { host } from './host';
import { fixOptions, keptPosition } from './keptPosition';

/** Safari keeps saying "prompt" after the user has answered. */
let answer: PermissionState = 'unasked';

async function permission(): Promise<PermissionState> {
  if (!window.isSecureContext) return 'denied';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? answer : state;
}

async function ask(): Promise<PermissionState> {
  answer = await new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error =>
        resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // The clock starts after the prompt, so this waits for the answer alone.
      { ...fixOptions, timeout: 1 },
    ),
  );
  return answer;
}

export const position = keptPosition({
  permission,
  ask,
  locate: onFix =>
    navigator.geolocation.getCurrentPosition(onFix, null, fixOptions),
  onForeground: host.onForeground,
});
