import { newId } from '@gear-tracker/domain';

import { type Db, insertRows } from '@server/db';
import type { Services } from '@server/spine/context';

export interface Message {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

/**
 * Queued in the caller's transaction, so mail goes out only if the change holds.
 * It replaces an unsent message on the same `topic`.
 */
export async function queueMail(
  db: Db,
  { vault, now }: Pick<Services, 'vault' | 'now'>,
  message: Message,
  topic: string | null = null,
): Promise<void> {
  if (topic) await db.deleteFrom('mail').where('topic', '=', topic).execute();
  await insertRows(db, 'mail', [
    {
      id: newId(24),
      sealedMessage: vault.seal(JSON.stringify(message)),
      attempts: 0,
      sendAt: now(),
      createdAt: now(),
      topic,
    },
  ]);
}
