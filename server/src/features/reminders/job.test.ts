import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { DAY, HOUR, MINUTE, newId, toIso } from '@gear-tracker/domain';

import { insertRows, toJson } from '@server/db';
import { updateRows } from '@server/spine/collection';
import { withWorkspaceLock } from '@server/spine/write';
import { startServer } from '@server/start';

import { newWorkspace } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { startSmtp } from '../../../test/smtp';
import { checkReminders } from './job';

const start = Date.parse('2031-03-02T01:30:00Z');
let now = start;
let smtp, server, alex, sam, a1, a2;

beforeAll(async () => void (smtp = await startSmtp()));
afterAll(() => smtp.stop());
beforeEach(async () => {
  now = start;
  smtp.refuse = () => {};
  server = await startTestServer({ SMTP_URL: smtp.url }, { now: () => now });
  server.fastify.log.level = 'silent';
  alex = await newWorkspace(server.url, { timeZone: 'America/Los_Angeles' });
  sam = await alex.addColleague('Sam');
  [a1, a2] = [await alex.addItem('A1'), await alex.addItem('A2')];
  return () => server.stop();
});

const dueIn = span => ({ dueAt: toIso(now + span) });
const waiting = () =>
  server.services.db.selectFrom('mail').selectAll().execute();
const eventually = check => vi.waitFor(check, 30_000);

/** Moves the clock, and resolves to all that the person has then received on the subject. */
async function mailAt(time, person, subject = /overdue/) {
  now = time;
  await checkReminders(server.services);
  await eventually(async () => expect(await waiting()).toEqual([]));
  return smtp.mailTo(person.email, subject);
}

test('acceptance 5: when the due time has passed, the loan is overdue and its holder gets an e-mail', async () => {
  // 17:30 in Los Angeles, due at 19:00.
  const loan = await sam.checkOut([a1], { dueAt: '2031-03-01T19:00:00-08:00' });
  expect(loan).toMatchObject({
    dueAt: '2031-03-02T03:00:00.000Z',
    status: 'open',
  });
  const statusOfLoan = async () => (await sam.get('/checkouts')).data[0].status;
  expect(await mailAt(Date.parse(loan.dueAt) - 1, sam)).toEqual([]);
  now += 1;
  expect(await statusOfLoan()).toBe('open');
  now += 1000;
  expect(await statusOfLoan()).toBe('overdue');

  const { subject, text } = await smtp.waitFor(sam.email, /overdue/);
  expect(subject).toBe('Item A1 (A1) is overdue');
  expect(text).toContain('due Sat 1 Mar, 19:00');
  expect(text).toContain('America/Los_Angeles');
  expect(text).toContain(`${server.services.publicUrl()}/app/gear/${a1.id}`);
  expect(smtp.mailTo(alex.email)).toEqual([]);
});

test("day 2's reminder names only what is still out, and day 3 sends none", async () => {
  const loan = await sam.checkOut([a1, a2], dueIn(HOUR));
  const [first] = await mailAt(start + HOUR + 1, sam);
  expect(first.text).toMatch(/A1[^]*A2[^]*app\/who-has-what/);
  await sam.checkIn(loan, [a1]);
  const [, second] = await mailAt(start + HOUR + DAY, sam);
  expect(second.subject).toBe('Item A2 (A2) is overdue');
  expect(second.text).not.toContain('(A1)');
  await sam.checkIn(loan, [a2]);
  expect(await mailAt(start + HOUR + 2 * DAY, sam)).toHaveLength(2);
});

test('a loan that arrives already overdue is reported, and an extension arms it again', async () => {
  await checkReminders(server.services);
  const loan = await sam.checkOut([a1], {
    outAt: toIso(now - 2 * HOUR),
    ...dueIn(-HOUR),
  });
  expect(await mailAt(now, sam)).toHaveLength(1);
  await sam.patch(`/checkouts/${loan.id}`, dueIn(HOUR));
  expect(await mailAt(start + HOUR + 1, sam)).toHaveLength(2);
});

test('days without a mail server end in one message', async () => {
  await sam.checkOut([a1], dueIn(HOUR));
  await mailAt(now, sam);
  smtp.refuse = () => 421;
  for (const day of [1, 2, 3]) {
    now = start + day * DAY;
    await checkReminders(server.services);
  }
  expect(await waiting()).toHaveLength(1);
  smtp.refuse = () => {};
  await eventually(() => {
    now += 1000;
    expect(smtp.mailTo(sam.email, /overdue/)).not.toEqual([]);
  });
  expect(await mailAt(now, sam)).toHaveLength(1);
});

test('the crew hears of a load-out, again when it moves, and never outside their scope', async () => {
  const finn = await alex.addColleague('Finn', 'Freelancer');
  const { workspaceId } = alex;
  const id = newId();
  const change = job => withWorkspaceLock(server.services, workspaceId, job);
  const crew = toJson(
    [sam, finn].map(({ memberId }) => ({ memberId, label: '' })),
  );
  const times = {
    loadOutAt: start + 3 * HOUR,
    start: start + DAY,
    end: start + 2 * DAY,
  };
  await change((db, rev) =>
    insertRows(db, 'events', [
      { workspaceId, id, rev, name: 'Gala', place: 'Pier 4', crew, ...times },
    ]),
  );
  const [mail] = await mailAt(start + HOUR, sam, /Load-out/);
  expect(mail.text).toMatch(
    new RegExp(`Gala[^]*20:30[^]*Pier 4[^]*events/${id}`),
  );
  await change((db, rev) =>
    updateRows({ db, workspaceId, rev }, 'events', [id], {
      loadOutAt: start + 4 * HOUR,
    }),
  );
  expect(await mailAt(start + 2 * HOUR, sam, /Load-out/)).toHaveLength(2);
  expect(smtp.mailTo(finn.email, /Load-out/)).toEqual([]);
});

test('those who edit gear hear of a rental the day before', async () => {
  await alex.addItem('R1', {
    ownership: 'rented_in',
    rentalReturnDate: '2031-03-10',
  });
  // The clocks in Los Angeles go forward that morning.
  const nine = Date.parse('2031-03-09T09:00:00-07:00');
  expect(await mailAt(nine - MINUTE, alex, /Rented/)).toEqual([]);
  expect(await mailAt(nine, alex, /Rented/)).toMatchObject([
    { subject: 'Rented gear goes back on Mon 10 Mar' },
  ]);
  expect(smtp.mailTo(sam.email, /Rented/)).toEqual([]);
});

test('two servers on one database send each reminder once', async () => {
  const twin = await startServer(server.services.settings, { now: () => now });
  try {
    const holders = [];
    for (const tag of ['B1', 'B2', 'B3', 'B4', 'B5', 'B6']) {
      const { member } = await alex.invite(tag);
      await alex.checkOut([await alex.addItem(tag)], {
        holderMemberId: member.id,
        ...dueIn(HOUR),
      });
      holders.push(member);
    }
    // Both servers run in this thread, where SQLite cannot wait for the other's lock.
    for (const { services } of [server, twin])
      if (!services.settings.databaseUrl)
        await sql`pragma busy_timeout = 0`.execute(services.db);
    twin.fastify.log.level = 'silent';
    now = start + 2 * HOUR;
    await Promise.allSettled(
      [server, twin].map(({ services }) => checkReminders(services)),
    );
    await mailAt(now, sam);
    expect(
      holders.map(({ email }) => smtp.mailTo(email, /overdue/).length),
    ).toEqual([1, 1, 1, 1, 1, 1]);
  } finally {
    await twin.stop();
  }
});

test('the job carries on after the database has failed it', async () => {
  const { db } = server.services;
  await sam.checkOut([a1], dueIn(HOUR));
  await db.schema.alterTable('reminded').renameTo('away').execute();
  const warn = vi.spyOn(server.fastify.log, 'warn');
  now = start + 2 * HOUR;
  await eventually(() => expect(warn).toHaveBeenCalled());
  await db.schema.alterTable('away').renameTo('reminded').execute();
  await smtp.waitFor(sam.email, /overdue/);
  expect(await mailAt(now, sam)).toHaveLength(1);
});
