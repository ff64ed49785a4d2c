import { byId, groupBy, HOUR, unique } from '../basics';
import type { Checkout } from '../custody';
import type { ProductionEvent } from '../events';
import type { Item } from '../gear';
import { can, isAdmin, type Member, type Role } from '../team';
import { timeOnDate } from './zones';

export const loadOutNotice = 2 * HOUR;
/** 09:00 on the day before, counted from the return date's midnight. */
const vendorNoticeHour = 9 - 24;

/** Something that one member is to be reminded of. */
export type Concern = {
  /** It holds the deadline, so moving that arms the reminder again. */
  key: string;
  from: number;
  until: number;
} & (
  | { kind: 'overdue'; checkout: Checkout; heldBy: string | null }
  | { kind: 'loadOut'; event: ProductionEvent }
  | { kind: 'vendorReturn'; item: Item; date: string }
);

export interface ReminderRecords {
  timeZone: string;
  members: readonly Member[];
  roles: readonly Role[];
  checkouts: readonly Checkout[];
  events: readonly ProductionEvent[];
  /** Only the rented-in ones matter. */
  items: readonly Item[];
  /** Asked only about members who are limited to a scope. */
  isInScope(member: Member, itemId: string): boolean;
}

type Person = Member & { role: Role | undefined };
type Addressed = [Person, Concern];

const sees = (
  records: ReminderRecords,
  person: Person,
  itemId: string,
): boolean =>
  person.role?.limitedToScope === false || records.isInScope(person, itemId);

function overdueConcerns(
  records: ReminderRecords,
  people: Map<string, Person>,
): Addressed[] {
  const admins = [...people.values()].filter(
    ({ status, role }) => status === 'active' && role && isAdmin(role),
  );
  function standIns({ byMemberId, openItemIds }: Checkout): Person[] {
    const lender = people.get(byMemberId);
    return lender?.status === 'active' &&
      openItemIds.every(id => sees(records, lender, id))
      ? [lender]
      : admins;
  }

  return records.checkouts.flatMap((checkout): Addressed[] => {
    if (checkout.returnedAt || !checkout.openItemIds.length) return [];
    const from = Date.parse(checkout.dueAt);
    const concern = {
      kind: 'overdue',
      key: `${checkout.id}@${from}`,
      from,
      until: Infinity,
      checkout,
    } as const;
    const holder = people.get(checkout.holderMemberId ?? '');
    if (holder && holder.status !== 'revoked')
      return [[holder, { ...concern, heldBy: null }]];
    const heldBy =
      holder?.displayName ?? checkout.outsideHolderName ?? 'someone else';
    return standIns(checkout).map(person => [person, { ...concern, heldBy }]);
  });
}

function loadOutConcerns(
  { events }: ReminderRecords,
  people: Map<string, Person>,
): Addressed[] {
  return events.flatMap(event => {
    const until = Date.parse(event.loadOutAt);
    const key = `${event.id}@${until}`;
    const from = until - loadOutNotice;
    return unique(event.crew.map(({ memberId }) => memberId))
      .flatMap(memberId => people.get(memberId) ?? [])
      .filter(
        ({ status, role, scopeEventIds }) =>
          status !== 'revoked' &&
          (role?.limitedToScope === false || scopeEventIds.includes(event.id)),
      )
      .map((person): Addressed => [
        person,
        { kind: 'loadOut', key, from, until, event },
      ]);
  });
}

export const vendorNoticeTime = (date: string, timeZone: string): number =>
  timeOnDate(date, vendorNoticeHour, timeZone);

function vendorConcerns(
  records: ReminderRecords,
  people: Map<string, Person>,
): Addressed[] {
  const editors = [...people.values()].filter(
    ({ status, role }) => status === 'active' && role && can(role, 'gear.edit'),
  );
  const byDate = groupBy(
    records.items.filter(
      ({ ownership, retired }) => ownership === 'rented_in' && !retired,
    ),
    item => item.rentalReturnDate,
  );
  return [...byDate].flatMap(([date, items]) => {
    if (!date) return [];
    const from = vendorNoticeTime(date, records.timeZone);
    const until = timeOnDate(date, 24, records.timeZone);
    return items.flatMap(item => {
      const key = `${item.id}@${date}`;
      return editors
        .filter(person => sees(records, person, item.id))
        .map((person): Addressed => [
          person,
          { kind: 'vendorReturn', key, from, until, item, date },
        ]);
    });
  });
}

/** What each member is to be reminded of, by member id. */
export function concernsByMember(
  records: ReminderRecords,
): Map<string, Concern[]> {
  const roles = byId(records.roles);
  const people = byId(
    records.members.map(member => ({
      ...member,
      role: roles.get(member.roleId ?? ''),
    })),
  );
  const wanted = [overdueConcerns, loadOutConcerns, vendorConcerns]
    .flatMap(find => find(records, people))
    .filter(([person, { kind }]) => !person.mutedReminders.includes(kind));
  return new Map(
    [...groupBy(wanted, ([person]) => person.id)].map(([id, addressed]) => [
      id,
      addressed.map(([, concern]) => concern),
    ]),
  );
}
