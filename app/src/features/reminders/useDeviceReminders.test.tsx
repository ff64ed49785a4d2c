import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { DAY, HOUR, toIso } from '@gear-tracker/domain';

import {
  Account,
  AccountContext,
  ReplicaContext,
  selectCustody,
} from '@app/store';
import { emptyRecords } from '@app/store/records/records';
import { pulled, syncChanged } from '@app/store/state';

import { moveApp } from '../../../test/appState';
import { RecordingNotifier } from '../../../test/RecordingNotifier';
import { ReminderOffer, useDeviceReminders } from '.';

let mockNotifier;
jest.mock('@app/platform/notifier', () => ({
  get notifier() {
    return mockNotifier;
  },
}));

const start = Date.parse('2027-03-01T10:00:00Z');
const due = start + HOUR;
const identity = { workspaceId: 'W', memberId: 'SAM' };
const keyed = (...records) =>
  new Map(records.map(record => [record.id, record]));
const records = {
  ...emptyRecords(),
  members: keyed({
    id: 'SAM',
    roleId: 'R',
    status: 'active',
    mutedReminders: [],
  }),
  roles: keyed({ id: 'R', permissions: ['gear.view'], limitedToScope: false }),
  items: keyed(
    { id: 'A1', name: 'Camera', assetTag: 'A1' },
    { id: 'A2', name: 'Lens', assetTag: 'A2' },
  ),
};

const open = jest.fn();
let account, replica, view;
let users = 0;

function Home() {
  useDeviceReminders(open);
  return <ReminderOffer />;
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(1500));

/** Opens the app with no network, on whatever the device has stored. */
async function launch() {
  replica = await account.openWorkspace(identity);
  replica.store.dispatch(
    pulled({ records, queue: replica.store.getState().queue }),
  );
  view = render(
    <AccountContext value={account}>
      <ReplicaContext value={replica}>
        <Provider store={replica.store}>
          <Home />
        </Provider>
      </ReplicaContext>
    </AccountContext>,
  );
  await settle();
}

async function quit() {
  view.unmount();
  await replica.close();
}

function passTo(time) {
  jest.setSystemTime(time);
  mockNotifier.advanceTo(time);
}

async function take(itemIds) {
  await act(() =>
    replica.custody.checkOut({ itemIds, holderMemberId: 'SAM', dueAt: due }),
  );
  await settle();
}

const fired = () => mockNotifier.fired.map(({ title }) => title);

beforeEach(async () => {
  jest.useFakeTimers({ now: start, doNotFake: ['nextTick', 'setImmediate'] });
  mockNotifier = new RecordingNotifier('granted', start);
  account = await Account.open();
  jest.spyOn(account, 'api', 'get').mockReturnValue({
    call: () => Promise.reject(new Error('No signal')),
    signOut: async () => {},
  });
  await account.change({
    workspaceId: 'W',
    me: { user: { id: `U${++users}` }, memberships: [identity] },
  });
  await launch();
});
afterEach(quit);

test('acceptance 5: when the due time has passed the device notifies, and a tap opens the gear', async () => {
  await take(['A1']);
  expect(mockNotifier.pending.size).toBe(50);
  passTo(due - 1);
  expect(fired()).toEqual([]);
  passTo(due + 1000);
  expect(fired()).toEqual(['Camera (A1) is overdue']);
  mockNotifier.tap(mockNotifier.fired[0]);
  expect(open).toHaveBeenCalledWith('gear/A1');
});

test('later reminders name only what is still out, and stop with the last return', async () => {
  await take(['A1', 'A2']);
  passTo(due + HOUR);
  await act(() => replica.custody.checkIn([{ itemId: 'A1' }]));
  await settle();
  passTo(due + DAY);
  await act(() => replica.custody.checkIn([{ itemId: 'A2' }]));
  await act(async () => moveApp('background'));
  await settle();
  expect(fired()).toEqual(['2 items are overdue', 'Lens (A2) is overdue']);
  expect(mockNotifier.pending.size).toBe(0);
});

test("an extension moves the reminder, by the server's clock", async () => {
  await take(['A1']);
  await act(async () => {
    replica.store.dispatch(syncChanged({ clockOffset: HOUR / 2 }));
    await replica.custody.extend(
      [...selectCustody(replica.store.getState()).checkouts.values()],
      due + HOUR,
    );
  });
  await settle();
  passTo(due + HOUR);
  expect(mockNotifier.fired.map(({ at }) => toIso(at))).toEqual([
    toIso(due + HOUR / 2),
  ]);
});

test('what a phone fired while the app was closed does not fire again', async () => {
  await take(['A1']);
  await quit();
  passTo(due + HOUR);
  await launch();
  expect(fired()).toHaveLength(1);
});

test('what a closed tab missed fires once, however often it is opened', async () => {
  await take(['A1']);
  const shown = [];
  for (const hours of [73, 74]) {
    await quit();
    mockNotifier = new RecordingNotifier();
    passTo(due + hours * HOUR);
    await launch();
    shown.push(fired().length);
  }
  expect(shown).toEqual([1, 0]);
});

test('signing out clears every reminder', async () => {
  await take(['A1']);
  await act(() => account.signOut());
  await settle();
  expect(mockNotifier.pending.size).toBe(0);
});

describe('the offer', () => {
  const button = name => screen.queryByRole('button', { name });
  beforeEach(
    () => void (mockNotifier = new RecordingNotifier('unasked', start)),
  );

  test('appears once gear is held, and only its button asks', async () => {
    await quit();
    await launch();
    expect(button('Turn on reminders')).toBeNull();
    await take(['A1']);
    expect(await mockNotifier.permission()).toBe('unasked');
    await act(async () => fireEvent.press(button('Turn on reminders')));
    await settle();
    expect(button('Turn on reminders')).toBeNull();
    expect(mockNotifier.pending.size).toBe(50);
  });

  test('stays away once dismissed', async () => {
    await quit();
    await launch();
    await take(['A1']);
    await act(async () => fireEvent.press(button('Dismiss')));
    await quit();
    await launch();
    expect(button('Turn on reminders')).toBeNull();
    expect(await mockNotifier.permission()).toBe('unasked');
  });
});
