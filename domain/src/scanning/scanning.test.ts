import { describe, expect, it } from 'vitest';

import { indexCodes } from '../gear';
import { movingItemIds, planTray } from './plan';
import { emptyTray, settlePicks, trayWithout } from './tray';

const item = (id): any => ({ kind: 'item', id });
const unknown = (code): any => ({ kind: 'problem', problem: 'unknown', code });
const kit: any = { kind: 'kit', id: 'K' };
const pieces = ['A', 'B', 'C'];

/** Kit K is A, B and C. Sam holds whatever is `out`, from a loan of the whole kit. */
function plan(picks, { out = [], broken = [], as = 'sam', may = [] }: any) {
  const loan: any = {
    id: 'loan',
    holderMemberId: 'sam',
    kits: [{ kitId: 'K', itemIds: pieces }],
  };
  return planTray(picks, {
    actor: {
      memberId: as,
      permissions: ['gear.view', ...may],
      limitedToScope: false,
    },
    item: (id): any => ({ id, name: id, needsRepair: broken.includes(id) }),
    kit: (id): any => ({ id, itemIds: pieces }),
    checkoutOf: id => (out.includes(id) ? loan : undefined),
    loansOfKit: () => (out.length ? [loan] : []),
    holderName: () => 'Sam',
    reservationOn: () => null,
  });
}

describe('planning a tray', () => {
  it.each([
    ['out', item('A'), {}],
    ['in', item('A'), { out: ['A'] }],
    ['in', item('A'), { out: ['A'], as: 'jo', may: ['checkout.any'] }],
    ['takeOver', item('A'), { out: ['A'], as: 'jo' }],
    ['blocked', item('A'), { broken: ['A'] }],
    ['blocked', unknown('X'), {}],
    ['in', kit, { out: ['A', 'B'] }],
    ['blocked', kit, { out: ['A'] }],
    ['in', kit, { out: ['A'], broken: ['B', 'C'] }],
  ])('says %s for %j given %j', (direction, pick, state) => {
    expect(plan([pick], state)).toMatchObject([{ direction }]);
  });

  it('counts a piece beside its kit once, and leaves out what is not back', () => {
    const lines = plan([item('A'), kit], { out: pieces });
    expect(lines).toHaveLength(1);
    expect(movingItemIds(lines, { notBack: ['B'] })).toEqual(['A', 'C']);
  });
});

describe('keeping a tray', () => {
  it('drops repeats, deleted gear and old problems, and resolves new tags', () => {
    const library = {
      workspaceId: 'W',
      items: new Set(['A', 'B']),
      kits: new Set(),
      index: () => indexCodes([{ id: 'B', assetTag: 'NEW' } as any]),
    };
    const codes = ['1', '2', '3', '4', 'NEW'].map(unknown);
    expect(
      settlePicks([item('A'), item('A'), item('Z'), ...codes], library),
    ).toEqual([item('A'), ...codes.slice(0, 3), item('B')]);
  });

  it('keeps the holder while gear is left, and then starts afresh', () => {
    const tray = {
      ...emptyTray,
      picks: [item('A'), item('B')],
      holderId: 'sam',
      findings: { A: { needsRepair: true } },
    };
    const rest = trayWithout(tray, [item('A')], ['A']);
    expect(rest).toEqual({ ...tray, picks: [item('B')], findings: {} });
    expect(trayWithout(rest, [item('B')], ['B'])).toEqual(emptyTray);
  });
});
