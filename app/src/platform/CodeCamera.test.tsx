import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { moveApp } from '../../test/appState';
import { camera } from '../../test/native/visionCamera';
import { CodeCamera } from './CodeCamera';

const onCodes = jest.fn();
const onState = jest.fn();
const topLeft = { left: 0, top: 0, width: 0.5, height: 0.5 };
const whole = { left: 0, top: 0, width: 1, height: 1 };

const view = (props = {}) => (
  <CodeCamera
    {...{ active: true, torch: false, region: whole, onCodes, onState }}
    {...props}
  />
);
const reaches = (...state) =>
  waitFor(() => expect(onState).toHaveBeenLastCalledWith(...state));

beforeEach(() => {
  camera.reset();
  jest.restoreAllMocks();
  onCodes.mockClear();
  onState.mockClear();
});

test('asks once it is active, then reports each code of a frame once', async () => {
  camera.status = 'not-determined';
  render(view({ active: false }));
  expect(camera.prompts).toBe(0);

  screen.rerender(view({ torch: true }));
  await reaches('ready', true);
  act(() => camera.show('A1', 'B2', 'A1'));
  expect(onCodes.mock.calls).toEqual([[['A1', 'B2']]]);
  expect(camera.props.torch).toBe('on');
});

test('says it was denied, and starts once allowed in Settings', async () => {
  camera.status = 'not-determined';
  camera.answer = 'denied';
  render(view());
  await reaches('denied', false);

  act(() => moveApp('background'));
  camera.status = 'granted';
  act(() => moveApp('active'));
  await reaches('ready', true);
});

test('says when there is no camera, or it fails', async () => {
  render(view());
  act(() => camera.props.onError(new Error('in use')));
  await reaches('failed', false);

  camera.device = undefined;
  screen.rerender(view());
  await reaches('absent', false);
});

test('stops in the background and when inactive', () => {
  render(view());
  act(() => moveApp('background'));
  expect(camera.props.isActive).toBe(false);
  act(() => moveApp('active'));
  expect(camera.props.isActive).toBe(true);
  screen.rerender(view({ active: false }));
  expect(camera.props.isActive).toBe(false);
});

test('on iOS, turns sensor positions upright and ignores what the preview crops', () => {
  render(view({ region: topLeft }));
  act(() =>
    camera.showAt([
      { value: 'top left', x: 400, y: 800 },
      { value: 'top right', x: 400, y: 300 },
      { value: 'bottom left', x: 1500, y: 800 },
      { value: 'cropped', x: 400, y: 1040 },
    ]),
  );
  expect(onCodes.mock.calls).toEqual([[['top left']]]);
});

test('on Android, takes positions as upright and ignores what the preview crops', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(view({ region: topLeft }));
  act(() =>
    camera.showAt([
      { value: 'top left', x: 300, y: 400 },
      { value: 'top right', x: 800, y: 400 },
      { value: 'bottom left', x: 300, y: 1500 },
      { value: 'cropped', x: 40, y: 400 },
    ]),
  );
  expect(onCodes.mock.calls).toEqual([[['top left']]]);
});
