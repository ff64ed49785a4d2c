import {
  countOf,
  type Grouping,
  matchKey,
  nameSchema,
} from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useSelect } from '@app/store';

export type GroupingKind = 'categories' | 'locations';

export const groupingNouns = { categories: 'category', locations: 'location' };

interface GroupingEdits {
  add(): void;
  rename(grouping: Grouping): void;
  remove(grouping: Grouping, itemCount: number): void;
}

export function useGroupingEdits(kind: GroupingKind): GroupingEdits {
  const save = useSave();
  const attempt = useAttempt();
  const { confirm, prompt } = useDialogs();
  const groupings = useSelect(state => state.records[kind]);
  const noun = groupingNouns[kind];

  function problemWith(name: string, ownId?: string): string | undefined {
    const taken = [...groupings.values()].some(
      other => other.id !== ownId && matchKey(other.name) === matchKey(name),
    );
    return taken
      ? 'That name is in use.'
      : nameSchema.safeParse(name).error?.issues[0]?.message;
  }

  /** A failed save asks again, with the reason and what was typed. */
  async function askName(
    own?: Grouping,
    typed = own?.name,
    message?: string,
  ): Promise<void> {
    const name = await prompt({
      title: `${own ? 'Rename' : 'New'} ${noun}`,
      message,
      label: 'Name',
      initialValue: typed,
      confirmLabel: 'Save',
      validate: text => problemWith(text, own?.id),
    });
    if (name === null) return;
    await (
      own
        ? save('PATCH', `/${kind}/${own.id}`, { name })
        : save('POST', `/${kind}`, { name })
    ).catch((error: Error) => askName(own, name, error.message));
  }

  return {
    add: () => askName(),
    rename: grouping => askName(grouping),
    remove: ({ id, name }, itemCount) =>
      attempt(async () => {
        const agreed = await confirm({
          title: `Delete ${name}?`,
          message: itemCount
            ? `${countOf(itemCount, 'item')} will stay, without a ${noun}.`
            : undefined,
          confirmLabel: 'Delete',
          destructive: true,
        });
        if (agreed) await save('DELETE', `/${kind}/${id}`);
      }),
  };
}
