import type { Page } from '@playwright/test';

import { button, openTab, tray, typeCode } from './app';
import { expect, newWorkspace } from './test';

/** Alex the Admin, Sam of the crew, and the items A1 to A4. */
export async function smallCrew(server) {
  const alex = await newWorkspace(server.url);
  const sam = await alex.addColleague('Sam');
  const items = [];
  for (const tag of ['A1', 'A2', 'A3', 'A4'])
    items.push(await alex.addItem(tag));

  /** Every checkout that the server knows, as "holder: tags taken → tags still out". */
  async function loans() {
    const tags = ids =>
      items.flatMap(item => (ids.includes(item.id) ? item.assetTag : []));
    return (await alex.get('/checkouts')).data
      .map(
        ({ holderMemberId, itemIds, openItemIds }) =>
          `${holderMemberId === sam.memberId ? 'Sam' : 'Alex'}: ${tags(itemIds)} → ${tags(openItemIds).join() || 'none'}`,
      )
      .toSorted();
  }
  return { alex, sam, items, loans };
}

export const syncState = (page: Page, state: string) =>
  button(page, `Sync: ${state}`);

export async function openScanner(page: Page) {
  await openTab(page, 'Scan');
  await expect(tray(page)).toBeVisible();
}

/** Scans the items' tags, confirms, and waits for the tray to empty. */
export async function scan(page: Page, verb: string, ...items) {
  for (const item of items) await typeCode(page, item.assetTag);
  const confirm = button(page, `${verb} ${items.length}`);
  await confirm.click();
  await expect(confirm).toBeHidden();
}

export async function expectSyncState(page: Page, state: string) {
  await openTab(page, 'Home');
  await expect(syncState(page, state)).toBeVisible();
}
