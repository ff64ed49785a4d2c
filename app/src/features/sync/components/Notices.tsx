import type { ReactElement } from 'react';

import { countOf } from '@gear-tracker/domain';

import { type Action, Banner, Button, Stack } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useGo } from '@app/navigation/routes';
import { type Notice, useCan, useReplica, useSelect } from '@app/store';

import { actionNames, itemNames, notesIn } from '../describe';

function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  const { custody } = useReplica();
  const attempt = useAttempt();
  const items = useSelect(state => state.records.items);
  const mayOverride = useCan('checkout.any') && notice.code === 'reserved';
  const { action, requeued } = notice;
  const names = itemNames(action, items);
  const actions: Action[] = mayOverride
    ? [
        {
          label: 'Override the reservation',
          onPress: () => attempt(() => custody.retry(notice, true)),
        },
      ]
    : notice.canRetry
      ? [
          {
            label: 'Retry',
            onPress: () => attempt(() => custody.retry(notice)),
          },
        ]
      : [];
  const sentences = [
    notice.message,
    requeued > 0 && `The other ${countOf(requeued, 'item')} went ahead.`,
    ...notesIn(action).map(note => `Your note: “${note}”`),
  ];
  return (
    <Banner
      tone="danger"
      title={`${actionNames[action.kind]} refused${names && `: ${names}`}`}
      message={sentences.filter(Boolean).join(' ')}
      actions={actions}
      onDismiss={() => attempt(() => custody.dismiss(notice))}
    />
  );
}

/** What the server refused, newest first. Each stays until it is dismissed. */
export function Notices({
  most = Infinity,
}: {
  most?: number;
}): ReactElement | null {
  const go = useGo();
  const notices = useSelect(state => state.queue.notices);
  if (!notices.length) return null;
  return (
    <Stack gap="sm">
      {[...notices]
        .reverse()
        .slice(0, most)
        .map(notice => (
          <NoticeBanner key={notice.key} notice={notice} />
        ))}
      {notices.length > most && (
        <Button
          variant="plain"
          label={`See all ${notices.length} refusals`}
          onPress={() => go.navigate('Sync')}
        />
      )}
    </Stack>
  );
}
