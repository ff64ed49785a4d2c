import type { Told } from '@gear-tracker/domain';

import type { Json } from './columns';

export interface MailTables {
  /** Messages that the mail server has not taken yet. */
  mail: {
    id: string;
    /** Encrypted, because invites and sign-in links carry tokens. */
    sealedMessage: string;
    attempts: number;
    sendAt: number;
    createdAt: number;
    /** A newer message on the same topic takes this one's place. */
    topic: string | null;
  };
  /** How far the reminder job got in each workspace. The row is also its lock. */
  reminderChecks: { workspaceId: string; revision: number; wakeAt: number };
  reminded: { workspaceId: string; memberId: string; told: Json<Told> };
}
