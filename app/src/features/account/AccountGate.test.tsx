import { once } from 'node:events';
import { createServer } from 'node:http';

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { KitProvider, Text } from '@app/components';
import { links } from '@app/platform/links';
import { secrets } from '@app/platform/secrets';
import { Account, AccountContext } from '@app/store';

import { AccountGate } from './AccountGate';

const tokens = { accessToken: 'access', refreshToken: 'refresh' };
const user = { id: 'sam', email: 'sam@example.com', displayName: 'Sam' };
const ours = {
  '/openapi.json': { info: { title: 'Gear Tracker' } },
  '/auth/login': { ...tokens, user },
  '/me': {
    user,
    memberships: [{ workspaceId: 'w', memberId: 'm', workspaceName: 'North' }],
  },
};
const patient = { timeout: 20_000 };

const servers = [];
afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

async function serve(replies) {
  const asked = [];
  const server = createServer(({ url }, response) => {
    asked.push(url);
    response.end(JSON.stringify(replies[url] ?? {}));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { asked, address: `127.0.0.1:${(server.address() as any).port}` };
}

async function launch() {
  const account = await Account.open();
  await account.change({ me: null, serverUrl: null });
  render(
    <KitProvider>
      <AccountContext value={account}>
        <AccountGate>
          {({ workspaceName }) => <Text>{workspaceName}</Text>}
        </AccountGate>
      </AccountContext>
    </KitProvider>,
  );
  return account;
}

function signInAt(address) {
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  fireEvent.changeText(screen.getByLabelText('Email'), user.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

const openLink = url =>
  act(async () =>
    jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }),
  );

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

test('an address that is not ours gets no password', async () => {
  const { address, asked } = await serve({});
  await launch();
  signInAt(address);
  await screen.findByText(/No Gear Tracker server answered/, {}, patient);
  expect(asked).toEqual(['/openapi.json']);
});

test('signing in stores the tokens in the keychain alone, and keeps a deep link', async () => {
  const { address } = await serve(ours);
  const account = await launch();
  await openLink('geartracker://members');
  signInAt(address);
  await screen.findByText('North', {}, patient);
  expect(await secrets.load()).toEqual(tokens);
  expect(account.state.serverUrl).toBe(`http://${address}`);
  expect(JSON.stringify(account.state)).not.toContain(tokens.refreshToken);
  expect(links.takeKept()).toBe('geartracker://members');
});

test('a server that a link names is sent nothing until the user signs in there', async () => {
  const [own, named] = [await serve(ours), await serve(ours)];
  await launch();
  signInAt(own.address);
  await screen.findByText('North', {}, patient);

  const server = `http://${named.address}`;
  await openLink(`geartracker://join?server=${encodeURIComponent(server)}#abc`);
  fireEvent.press(screen.getByRole('button', { name: /Sign out and/ }));
  await screen.findByDisplayValue(server, {}, patient);
  await waitFor(() => expect(own.asked).toContain('/auth/logout'), patient);
  expect(named.asked).toEqual([]);
});

test('a sign-in link names its server, and is spent only on a tap', async () => {
  const { address, asked } = await serve({
    ...ours,
    '/auth/magic/verify': ours['/auth/login'],
  });
  const account = await launch();
  const server = `http://${address}`;
  await openLink(
    `geartracker://magic?server=${encodeURIComponent(server)}#abc`,
  );
  expect(screen.getByText(server, { exact: false })).toBeTruthy();
  expect(asked).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Not now' }, patient),
  );
  await screen.findByText('North', {}, patient);
  expect(account.state.serverUrl).toBe(server);
});
