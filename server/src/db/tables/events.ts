import type { ProductionEvent } from '@gear-tracker/domain';

import type { Flag, Json, Synced } from './columns';

export interface EventTables {
  events: Synced & {
    name: string;
    start: number;
    end: number;
    loadOutAt: number;
    place: string;
    crew: Json<ProductionEvent['crew']>;
  };
  reservations: Synced & {
    eventId: string | null;
    bookingId: string;
    itemId: string;
    start: number;
    end: number;
    cancelled: Flag;
  };
  tasks: Synced & {
    eventId: string;
    title: string;
    assigneeId: string | null;
    dueAt: number | null;
    done: Flag;
    externalId: string | null;
  };
}
