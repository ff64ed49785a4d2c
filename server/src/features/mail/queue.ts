import { newId } from '@gear-tracker/domain';

import { type Db, insertRows } from '@server/db';
import type { Services } from '@server/spine/context';

export interface Message {
  to: string;
  subject: string;
  text: string;
}

/** Queued in the caller's transaction, so mail goes out only if the change holds. */
export async function queueMail(
  db: Db,
  { vault, now }: Pick<Services, 'vault' | 'now'>,
  message: Message,
): Promise<void> {
  await insertRows(db, 'mail', [
    {
      id: newId(24),
      sealedMessage: vault.seal(JSON.stringify(message)),
      attempts: 0,
      sendAt: now(),
      createdAt: now(),
    },
  ]);
}
