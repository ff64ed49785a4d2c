import type { Checkout, Condition, Item } from '@gear-tracker/domain';

import type { Flag, Json, Synced } from './columns';

type Grouping = Synced & { name: string; nameKey: string };

export interface GearTables {
  locations: Grouping;
  categories: Grouping;
  kits: Synced & { name: string };
  items: Synced & {
    name: string;
    brand: string | null;
    model: string | null;
    category: string | null;
    locationId: string | null;
    serial: string | null;
    assetTag: string;
    tagKey: string;
    searchKey: string;
    condition: Condition;
    value: number | null;
    currency: string;
    photoKeys: Json<string[]>;
    ownership: Item['ownership'];
    rentalReturnDate: string | null;
    sourceWorkspaceId: string | null;
    /** The lender's id for borrowed gear, whose label it keeps. */
    sourceItemId: string | null;
    kitId: string | null;
    catalogRef: string | null;
    needsRepair: Flag;
    retired: Flag;
    createdAt: number;
  };
  checkouts: Synced & {
    itemIds: Json<string[]>;
    openItemIds: Json<string[]>;
    kits: Json<Checkout['kits']>;
    holderMemberId: string | null;
    clientId: string | null;
    partnerWorkspaceId: string | null;
    outsideHolderName: string | null;
    byMemberId: string;
    eventId: string | null;
    /** The event, order or borrow request whose reservations this loan does not conflict with. */
    bookingId: string | null;
    outAt: number;
    dueAt: number;
    returnedAt: number | null;
    outLat: number | null;
    outLng: number | null;
    undone: Flag;
  };
  /** One row for each item that is out. Its key is what forbids a second holder. */
  holdings: { workspaceId: string; itemId: string; checkoutId: string };
}
