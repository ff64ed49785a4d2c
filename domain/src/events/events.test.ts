import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reservationBlocker } from '../custody';
import { layOutDocument } from '../documents';
import {
  loadOutProgress,
  manifestDocument,
  manifestGroups,
  movedReservation,
  reservationDoubt,
} from '.';

test('a reservation conflicts exactly when another booking has one of its hours', () => {
  const span = fc
    .tuple(fc.nat(20), fc.nat(5))
    .map(([start, more]) => ({ start, end: start + 1 + more }));
  const hours = ({ start, end }) =>
    Array.from({ length: end - start }, (_, index) => start + index);
  const hold = fc
    .tuple(span, fc.constantFrom('own', 'other'))
    .map(([held, bookingId]) => ({
      ...held,
      bookingId,
      bookingName: bookingId,
    }));
  const item = { id: 'C', name: 'Camera', assetTag: 'C' };
  fc.assert(
    fc.property(fc.array(hold, { maxLength: 4 }), span, (holds, wanted) => {
      const taken = holds
        .filter(({ bookingId }) => bookingId !== 'own')
        .flatMap(hours);
      expect(reservationBlocker(item, holds, wanted, 'own') !== null).toBe(
        hours(wanted).some(hour => taken.includes(hour)),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a reservation follows its event's edges, and keeps edges of its own", () => {
  const before = { loadOutAt: 8, start: 10, end: 20 };
  const moved = (start, end, after) =>
    movedReservation({ start, end }, before, after);
  const later = { loadOutAt: 5, start: 11, end: 30 };
  expect(moved(8, 20, later)).toEqual({ start: 5, end: 30 });
  expect(moved(12, 14, later)).toEqual({ start: 13, end: 15 });
  expect(moved(15, 20, { ...before, end: 12 })).toEqual({ start: 8, end: 12 });
});

test('repairs, late loans and vendor dates cast doubt on a reservation', () => {
  const wanted = {
    eventId: 'own',
    start: Date.parse('2040-03-10'),
    end: Date.parse('2040-03-12'),
  };
  const doubt = (item, loan?) =>
    reservationDoubt(
      { needsRepair: false, rentalReturnDate: null, ...item },
      loan,
      wanted,
    );
  expect(doubt({ needsRepair: true })).toMatch(/repair/);
  expect(doubt({ rentalReturnDate: '2040-03-10' })).toMatch(/vendor/);
  expect(doubt({}, { dueAt: '2040-03-11', eventId: null })).toMatch(/due back/);
  expect(
    doubt(
      { rentalReturnDate: '2040-03-13' },
      { dueAt: '2040-03-11', eventId: 'own' },
    ),
  ).toBeNull();
});

test('a load-out counts what is out and in the tray, and turns into a return', () => {
  const progress = facts =>
    loadOutProgress({
      reserved: ['a', 'b', 'c'],
      out: ['a', 'x'],
      going: [],
      coming: [],
      isOver: false,
      ...facts,
    });
  expect(progress({ going: ['b'] })).toEqual({
    phase: 'loading',
    loaded: 2,
    total: 3,
    missing: ['c'],
    unlisted: ['x'],
  });
  expect(progress({ coming: ['unrelated'] }).phase).toBe('loading');
  expect(progress({ coming: ['a'] })).toEqual({
    phase: 'returning',
    missing: ['x'],
  });
  expect(progress({ isOver: true }).missing).toEqual(['a', 'x']);
});

test('a manifest lists kits, then categories, and names its zone', () => {
  const item = (name, category, kitName = null) => ({
    name,
    category,
    kitName,
    assetTag: 'T',
    serial: null,
  });
  const items = [
    item('Tape', null),
    item('7" monitor, D&B', 'Monitors'),
    item('Body', 'Cameras', 'Z camera'),
  ];
  expect(manifestGroups(items).map(([title]) => title)).toEqual([
    'Kit: Z camera',
    'Monitors',
    'Other gear',
  ]);
  const time = '2040-03-01T08:00:00Z';
  const event: any = {
    name: 'Harbour',
    place: '',
    start: time,
    end: time,
    loadOutAt: time,
  };
  const printed = JSON.stringify(
    layOutDocument(
      manifestDocument(event, items, { paper: 'a4', timeZone: 'Asia/Tokyo' }),
    ),
  );
  for (const text of ['7\\" monitor, D&B', '17:00', 'Asia/Tokyo'])
    expect(printed).toContain(text);
});
