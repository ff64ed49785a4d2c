import { moveApp } from '../../test/appState';
import { network } from '../../test/native/netInfo';
import { host } from './host';

test('follows the connection without probing the internet', () => {
  const seen: boolean[] = [];
  const stop = host.watchOnline(online => seen.push(online));
  network.setConnected(false);
  network.setConnected(null);
  stop();
  network.setConnected(false);
  expect(seen).toEqual([true, false, true]);
  expect(network.configuration.reachabilityShouldRun()).toBe(false);
});

test('tells of each return to the foreground', () => {
  const listener = jest.fn();
  host.onForeground(listener);
  moveApp('background');
  moveApp('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('jobs of one name take turns, also after a failure', async () => {
  const steps: string[] = [];
  const first = host.exclusive('sync', async () => {
    await host.exclusive('other', async () => steps.push('other'));
    steps.push('first');
    throw new Error('offline');
  });
  const second = host.exclusive('sync', async () => steps.push('second'));
  await expect(first).rejects.toThrow('offline');
  await second;
  expect(steps).toEqual(['other', 'first', 'second']);
});
