import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import WebSocket from 'ws';

import { newWorkspace, password } from '../../server/test/client';
import { gps } from '../test/native/geolocation';
import { playedSounds } from '../test/native/sound';
import { camera } from '../test/native/visionCamera';
import { startRealServer } from '../test/realServer';
import App from './App';

configure({ asyncUtilTimeout: 90_000 });

// React Native's own socket is native code. Like it, this one does not throw when nobody hears an error.
class Socket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}
Object.assign(globalThis, { WebSocket: Socket });

// The real network and timers update the app at moments that no act() can wrap.
const logError = console.error;
jest.spyOn(console, 'error').mockImplementation((...parts) => {
  if (!String(parts[0]).includes('not wrapped in act')) logError(...parts);
});

let server, alex, lens;
beforeAll(async () => {
  server = await startRealServer();
  alex = await newWorkspace(server.url);
  lens = await alex.addItem('LENS-1', { name: 'Zoom lens' });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});
afterAll(() => server.stop());

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function signIn() {
  fireEvent.changeText(
    await screen.findByLabelText('Server address'),
    server.phoneAddress,
  );
  fireEvent.changeText(screen.getByLabelText('Email'), alex.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

async function scan(code) {
  await press('Scan', 'tab');
  await screen.findByTestId('camera');
  await act(async () => camera.show(code));
}

function restart() {
  screen.unmount();
  render(<App />);
}

const openLoans = async () => (await alex.get('/checkouts?open=true')).data;

test('a phone checks gear out with no signal, syncs after a restart and checks it in', async () => {
  Object.assign(gps, {
    status: 'granted',
    coords: { latitude: 52.5, longitude: 13.4 },
  });
  render(<App />);
  await signIn();
  await press('Gear', 'tab');
  await screen.findByText('Zoom lens');

  await act(async () => server.setSignal(false));
  await scan(lens.assetTag);
  expect(playedSounds).toEqual(['scan_read.wav']);
  await press('Check out 1');
  await screen.findByText('1 item checked out to you');

  restart();
  await press('Who has what', 'tab');
  await screen.findByRole('button', {
    name: 'Check in Zoom lens (LENS-1) from Alex',
  });
  expect(screen.getByText('Unsynced')).toBeOnTheScreen();
  expect(await openLoans()).toEqual([]);

  await act(async () => server.setSignal(true));
  await waitFor(() => expect(screen.queryByText('Unsynced')).toBeNull());
  expect(await openLoans()).toMatchObject([
    {
      itemIds: [lens.id],
      holderMemberId: alex.memberId,
      outLat: 52.5,
      outLng: 13.4,
    },
  ]);

  await scan(lens.assetTag);
  await press('Check in 1');
  await waitFor(async () => expect(await openLoans()).toEqual([]));

  camera.status = 'denied';
  restart();
  await press('Scan', 'tab');
  await screen.findByText(/Camera access is denied/);
  fireEvent.changeText(screen.getByLabelText('Search gear'), 'zoom');
  await press(/Zoom lens/, 'checkbox');
  expect(
    await screen.findByRole('button', { name: 'Check out 1' }),
  ).toBeOnTheScreen();
}, 400_000);
