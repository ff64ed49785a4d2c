import { existsSync } from 'node:fs';

import { trigger } from '../../test/native/haptics';
import { playedSounds } from '../../test/native/sound';
import { signal } from './feedback';

test('each signal has its own haptic, and its own sound among the assets', () => {
  for (const kind of ['read', 'problem', 'done'] as const) signal(kind);
  const shipped = playedSounds.filter(file =>
    existsSync(`${__dirname}/../../assets/sounds/${file}`),
  );
  expect(new Set(shipped).size).toBe(3);
  expect(new Set(trigger.mock.calls.map(([type]) => type)).size).toBe(3);
});

test('a hardware fault does not reach the scanner', () => {
  trigger.mockImplementationOnce(() => {
    throw new Error('no vibrator');
  });
  expect(() => signal('read')).not.toThrow();
});
