import {
  byId,
  describeReminder,
  type Reminder,
  type ReminderKind,
} from '@gear-tracker/domain';

import type { Db, Row } from '@server/db';
import type { Message } from '@server/features/mail/queue';

import { loadItemNames } from './records';

const mostLines = 100;

const openings: Record<ReminderKind, string> = {
  overdue: 'This gear is still out. Check it in, or extend its due time:',
  loadOut: 'You are on the crew:',
  vendorReturn:
    'This gear is due at its vendor. Retire it once it is back there:',
};

export async function composeReminder(
  db: Db,
  workspace: Pick<Row<'workspaces'>, 'id' | 'name' | 'timeZone'>,
  publicUrl: string,
  reminder: Reminder,
): Promise<Omit<Message, 'to'>> {
  const itemIds = reminder.concerns.flatMap(concern =>
    concern.kind === 'overdue' ? concern.checkout.openItemIds : [],
  );
  const items = byId(await loadItemNames(db, workspace.id, itemIds));
  const { title, lines, path } = describeReminder(reminder, {
    itemOf: id => items.get(id),
    timeZone: workspace.timeZone,
  });
  const listed = lines.slice(0, mostLines);
  if (lines.length > mostLines)
    listed.push(`and ${lines.length - mostLines} more`);
  const paragraphs = [
    `${title}.`,
    openings[reminder.concerns[0].kind],
    listed.map(line => `- ${line}`).join('\n'),
    `${publicUrl}/app/${path}`,
    `Dates and times are in the ${workspace.timeZone} time zone.\nSent by Gear Tracker for ${workspace.name}. You can turn reminders off in Settings.`,
  ];
  return { subject: title, text: `${paragraphs.join('\n\n')}\n` };
}
