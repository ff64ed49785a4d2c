import { type Item, listSome, type Removal } from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { formatDay } from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useGo } from '@app/navigation/routes';
import { useReplica } from '@app/store';

type Way = 'delete' | 'retire' | 'retireInstead' | 'vendor';

const staysRetired =
  'It stays under Retired with its history, and can be reinstated.';

const wording = (
  name: string,
): Record<Way, { title: string; effect: string; confirmLabel: string }> => ({
  delete: {
    title: `Delete ${name}?`,
    effect: 'Its label stops working. This cannot be undone.',
    confirmLabel: 'Delete',
  },
  retire: {
    title: `Retire ${name}?`,
    effect: staysRetired,
    confirmLabel: 'Retire',
  },
  retireInstead: {
    title: `Retire ${name}?`,
    effect: `It has been used, so it is retired instead of deleted. ${staysRetired}`,
    confirmLabel: 'Retire',
  },
  vendor: {
    title: `Is ${name} back at its vendor?`,
    effect: `Its reminder stops. ${staysRetired}`,
    confirmLabel: 'Mark as returned',
  },
});

function sideEffects(
  item: Item,
  { reservations }: Removal,
  now: number,
): string[] {
  const bookings = reservations.map(
    ({ bookingName, start }) => `${bookingName} (${formatDay(start, now)})`,
  );
  return [
    item.kitId ? 'It leaves its kit.' : [],
    bookings.length
      ? `Reservations that are cancelled: ${listSome(bookings)}.`
      : [],
  ].flat();
}

/** Asks the server what would happen, tells the user, and goes ahead if they agree. */
export function useRemoval(
  item: Item,
): (wish: Exclude<Way, 'retireInstead'>) => Promise<void> {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { call, now } = useReplica();
  const { confirm, toast } = useDialogs();
  const url = `/items/${item.id}`;

  return wish =>
    attempt(async () => {
      const plan = await call<Removal>({ url: `${url}/removal` });
      const way =
        wish === 'delete' && plan.outcome === 'retired'
          ? 'retireInstead'
          : wish;
      if (way === 'retireInstead' && item.retired)
        throw new Error('Gear that has been used is kept for its history.');
      const { effect, ...question } = wording(item.name)[way];
      const message = [effect, ...sideEffects(item, plan, now())].join(' ');
      if (
        !(await confirm({
          ...question,
          message,
          destructive: way !== 'vendor',
        }))
      )
        return;

      const { outcome } = await (way === 'delete'
        ? save<Removal>('DELETE', url)
        : save<Removal>('POST', `${url}/retire`));
      toast({ message: `${item.name} was ${outcome}` });
      if (outcome === 'deleted' && go.isFocused()) go.goBack();
    });
}
