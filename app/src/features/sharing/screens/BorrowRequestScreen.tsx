import type { ReactElement } from 'react';

import {
  type BorrowStep,
  countOf,
  isLender,
  nextBorrowSteps,
} from '@gear-tracker/domain';

import {
  ActionRow,
  Badge,
  Inline,
  ListPage,
  Row,
  Section,
  useDialogs,
} from '@app/components';
import { GearRow } from '@app/features/common/GearRow';
import { GonePage } from '@app/features/common/GonePage';
import { capitalized } from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import type { ScreenProps } from '@app/navigation/routes';
import { useNow, useSelect } from '@app/store';

import { describeSpan, describeStage, requestTitle } from '../wording';

const steps: Record<BorrowStep, { label: string; question?: string }> = {
  approve: { label: 'Approve' },
  lend: { label: 'Hand over now' },
  return: {
    label: 'Mark as returned',
    question: 'Is all of it back with its owner?',
  },
  decline: { label: 'Decline', question: 'Decline this request?' },
  cancel: { label: 'Cancel request', question: 'Cancel this request?' },
};

export function BorrowRequestScreen({
  route,
}: ScreenProps<'BorrowRequest'>): ReactElement {
  const { id } = route.params;
  const now = useNow();
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const request = useSelect(state => state.records.borrowRequests.get(id));
  const items = useSelect(state => state.records.items);
  if (!request) return <GonePage noun="request" />;
  const next = nextBorrowSteps(request);
  const { itemIds, itemNames, lentItemIds } = request;

  async function take(step: BorrowStep): Promise<void> {
    const { question } = steps[step];
    if (
      !question ||
      (await confirm({
        title: question,
        confirmLabel: 'Yes',
        cancelLabel: 'No',
      }))
    )
      await save('POST', `/borrow-requests/${id}/${step}`);
  }

  return (
    <ListPage
      title={requestTitle(request)}
      subtitle={capitalized(describeSpan(request, now))}
      accessory={
        <Inline>
          <Badge label={describeStage(request)} />
        </Inline>
      }
      header={
        next.length > 0 && (
          <Section>
            {next.map(step => (
              <ActionRow
                key={step}
                label={steps[step].label}
                destructive={step === 'decline' || step === 'cancel'}
                onPress={() => attempt(() => take(step))}
              />
            ))}
          </Section>
        )
      }
      data={itemIds}
      keyOf={itemId => itemId}
      sectionOf={() => countOf(itemIds.length, 'item')}
      renderRow={(itemId, index) =>
        isLender(request) && items.has(itemId) ? (
          <GearRow itemId={itemId} />
        ) : (
          <Row
            title={itemNames[index] ?? ''}
            value={
              lentItemIds.length && !lentItemIds.includes(itemId)
                ? 'Returned'
                : null
            }
          />
        )
      }
    />
  );
}
