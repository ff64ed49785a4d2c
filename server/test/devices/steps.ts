import fc from 'fast-check';

import { HOUR } from '@gear-tracker/domain';

import { fates } from './link';

export const DEVICES = 3;
export const ITEMS = 6;

/** Each gives what the person asked for and its receipt, or nothing where the screen would not offer it. */
const deeds = {
  checkOut: ({ device, free, dueAt }) => takeOut(device, free, dueAt),
  checkOutKit({ device, free, kit, dueAt }) {
    if (kit.itemIds.some(id => device.view().checkoutOf(id))) return;
    const itemIds = [...new Set([...kit.itemIds, ...free])];
    return takeOut(device, itemIds, dueAt, [
      { kitId: kit.id, itemIds: kit.itemIds },
    ]);
  },
  async checkIn({ device, out }) {
    const receipt = await device.replica.custody.checkIn(
      out.map(itemId => ({ itemId })),
    );
    return { itemIds: out, receipt };
  },
  async checkInWithFindings({ device, out, stamp }) {
    const notes = `Scratch ${stamp}`;
    const receipt = await device.replica.custody.checkIn(
      out.map(itemId => ({
        itemId,
        notes,
        condition: 'fair',
        needsRepair: stamp % 5 === 0,
      })),
    );
    return { itemIds: out, notes, receipt };
  },
  async handOver({ device, out, colleague }) {
    const itemIds = out.filter(
      id => device.view().checkoutOf(id).holderMemberId !== colleague,
    );
    const receipt = await device.replica.custody.handOver(itemIds, {
      holderMemberId: colleague,
    });
    return { itemIds, receipt };
  },
  async extend({ device, out, dueAt }) {
    const checkout = device.view().checkoutOf(out[0]);
    if (!checkout) return;
    const receipt = await device.replica.custody.extend([checkout], dueAt);
    return { checkoutId: checkout.id, receipt };
  },
  async undo({ device }) {
    const undoes = device.undoable;
    if (!undoes) return;
    await device.replica.custody.undo(undoes.receipt);
    return { undoes };
  },
};

async function takeOut(device, itemIds, dueAt, kits = []) {
  if (!itemIds.length) return;
  const receipt = await device.replica.custody.checkOut({
    itemIds,
    kits,
    dueAt,
    holderMemberId: device.memberId,
  });
  return { itemIds, receipt };
}

const mishaps = {
  restart: device => device.restart(),
  signalChanges: ({ link }) => void (link.online = !link.online),
  delayedTrafficArrives: ({ link }) => link.release(),
};

const anyOf = (weight, names) => ({
  weight,
  arbitrary: fc.constantFrom(...names),
});

export const anyStep = fc.record({
  device: fc.nat(DEVICES - 1),
  does: fc.oneof(anyOf(3, Object.keys(deeds)), anyOf(1, Object.keys(mishaps))),
  items: fc.uniqueArray(fc.nat(ITEMS - 1), { minLength: 1, maxLength: 4 }),
  colleague: fc.nat(DEVICES - 1),
  network: fc.array(fc.oneof(anyOf(1, ['arrives']), anyOf(2, fates)), {
    maxLength: 3,
  }),
});

/** Plays one step, and gives the deed if it was one. `stamp` travels as its latitude, which finds it again in the history. */
export async function play({ devices, items, kit }, step, stamp) {
  const device = devices[step.device];
  const picked = step.items.map(index => items[index].id);
  device.link.script = [...step.network];
  device.position = { lat: stamp, lng: 0 };
  await mishaps[step.does]?.(device);
  const done = await deeds[step.does]?.({
    device,
    kit,
    stamp,
    free: picked.filter(id => !device.view().checkoutOf(id)),
    out: picked.filter(id => device.view().checkoutOf(id)),
    colleague: devices[step.colleague].memberId,
    dueAt: Date.now() + (24 + stamp) * HOUR,
  });
  const deed = done && { ...done, does: step.does, device, stamp };
  if (deed) device.undoable = deed.receipt?.length ? deed : undefined;
  await device.settle();
  return deed;
}
