import { expect, test } from 'vitest';

import { DAY, HOUR, toIso } from '../basics';
import { builtinRoles } from '../team';
import {
  comingReminders,
  concernsByMember,
  keysOf,
  nextReminder,
  noteTold,
  timeOnDate,
} from '.';

const noon = Date.parse('2027-03-01T12:00:00Z');

const member = (id, roleId, fields = {}) => ({
  id,
  roleId,
  displayName: id,
  status: 'active',
  scopeEventIds: [],
  scopeItemIds: [],
  mutedReminders: [],
  ...fields,
});
const loan = (id, holderMemberId, due = noon, fields = {}) => ({
  id,
  holderMemberId,
  byMemberId: holderMemberId,
  openItemIds: [id],
  dueAt: toIso(due),
  returnedAt: null,
  ...fields,
});
const concernsIn = records =>
  concernsByMember({
    timeZone: 'UTC',
    roles: builtinRoles.map(role => ({ ...role, id: role.name })),
    members: [
      member('alex', 'Admin'),
      member('gail', 'Gear manager'),
      member('sam', 'Crew'),
      member('finn', 'Freelancer', {
        scopeItemIds: ['granted'],
        scopeEventIds: ['gala'],
      }),
      member('mute', 'Crew', { mutedReminders: ['overdue'] }),
      member('gone', 'Crew', { status: 'revoked' }),
    ],
    checkouts: [],
    events: [],
    items: [],
    isInScope: ({ scopeItemIds }, itemId) => scopeItemIds.includes(itemId),
    ...records,
  });

test.each([
  ['its holder', loan('a', 'sam', noon, { byMemberId: 'gail' }), ['sam']],
  ['nobody, if its holder muted it', loan('a', 'mute'), []],
  [
    'whoever lent it to a client',
    loan('a', null, noon, { byMemberId: 'gail' }),
    ['gail'],
  ],
  [
    'whoever lent it to a revoked member',
    loan('a', 'gone', noon, { byMemberId: 'gail' }),
    ['gail'],
  ],
  ['the Admins, if that member is revoked', loan('a', 'gone'), ['alex']],
  [
    'a lender whose scope holds it',
    loan('granted', null, noon, { byMemberId: 'finn' }),
    ['finn'],
  ],
  [
    "the Admins, if it left the lender's scope",
    loan('a', null, noon, { byMemberId: 'finn' }),
    ['alex'],
  ],
])('overdue gear is reported to %s', (_who, checkout, recipients) => {
  expect([...concernsIn({ checkouts: [checkout] }).keys()]).toEqual(recipients);
});

test('each due time is announced, and then all loans share one daily message', () => {
  const checkouts = [loan('a', 'sam'), loan('b', 'sam', noon + 5 * HOUR)];
  const [first, second, third] = comingReminders(
    concernsIn({ checkouts }).get('sam'),
    {},
    noon - DAY,
  );
  expect(
    [first, second, third].map(({ at, concerns }) => [
      (at - noon) / HOUR,
      concerns.length,
    ]),
  ).toEqual([
    [0, 1],
    [5, 2],
    [29, 2],
  ]);
});

test('after downtime one message catches up, and the time of day stays', () => {
  const concerns = concernsIn({ checkouts: [loan('a', 'sam')] }).get('sam');
  const now = noon + 5 * DAY + HOUR;
  const late = nextReminder(concerns, {}, now);
  expect(late.at).toBe(noon + 5 * DAY);
  expect(
    nextReminder(concerns, noteTold({}, keysOf(late), late.at), now).at,
  ).toBe(noon + 6 * DAY);
});

test('a load-out is announced once, two hours ahead, and not after it began', () => {
  const crew = ['finn', 'finn', 'gone'].map(memberId => ({ memberId }));
  const all = concernsIn({
    events: ['gala', 'secret'].map(id => ({
      id,
      crew,
      loadOutAt: toIso(noon),
    })),
  });
  expect([...all.keys()]).toEqual(['finn']);
  expect([...comingReminders(all.get('finn'), {}, noon - DAY)]).toMatchObject([
    { at: noon - 2 * HOUR, concerns: [{ event: { id: 'gala' } }] },
  ]);
  expect(nextReminder(all.get('finn'), {}, noon)).toBeNull();
});

test('rentals of one date share a message, which leaves out what has gone back', () => {
  const items = ['a', 'b', 'c'].map(id => ({
    id,
    ownership: 'rented_in',
    rentalReturnDate: '2027-03-05',
    retired: id === 'c',
  }));
  const all = concernsIn({ items, timeZone: 'Asia/Kolkata' });
  expect([...all.keys()]).toEqual(['alex', 'gail']);
  expect([...comingReminders(all.get('gail'), {}, noon)]).toMatchObject([
    {
      at: Date.parse('2027-03-04T09:00:00+05:30'),
      concerns: [{ item: { id: 'a' } }, { item: { id: 'b' } }],
    },
  ]);
});

test.each([
  ['2027-03-28', 9, 'Europe/Berlin', '+02:00'],
  ['2027-03-28', 0, 'Europe/Berlin', '+01:00'],
  ['2027-01-01', 0, 'Pacific/Kiritimati', '+14:00'],
])('%s at %i o’clock in %s is at %s', (date, hour, zone, offset) => {
  expect(timeOnDate(date, hour, zone)).toBe(
    Date.parse(`${date}T0${hour}:00:00${offset}`),
  );
});
