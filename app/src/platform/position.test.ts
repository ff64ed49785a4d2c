import { PermissionsAndroid, Platform } from 'react-native';

import { gps } from '../../test/native/geolocation';
import { position } from './position';

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
});

test('watching never prompts, and keeps a fix from a later permission on', async () => {
  gps.coords = { latitude: 52.5, longitude: 13.4 };
  const stop = position.watch();
  expect(await position.permission()).toBe('unasked');
  expect([gps.prompts, position.recent()]).toEqual([0, null]);

  expect(await position.ask()).toBe('granted');
  await jest.advanceTimersByTimeAsync(60 * 60_000);
  expect(position.recent()).toEqual({ lat: 52.5, lng: 13.4 });

  stop();
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(position.recent()).toBeNull();
});

test('on Android, an approximate position is enough, and a refusal is remembered', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const coarse = 'android.permission.ACCESS_COARSE_LOCATION';
  let allowed = '';
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => name === allowed);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [coarse]: 'denied' } as any);

  expect(await position.permission()).toBe('unasked');
  expect(await position.ask()).toBe('denied');
  allowed = coarse;
  expect(await position.permission()).toBe('granted');
});
