import { type ReactElement, useState } from 'react';

import {
  countOf,
  type Item,
  kitContentsChange,
  type Share,
} from '@gear-tracker/domain';

import {
  ActionRow,
  Button,
  Page,
  Row,
  Section,
  useDialogs,
} from '@app/components';
import { GearPicker } from '@app/features/common/GearPicker';
import { GonePage } from '@app/features/common/GonePage';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { type ScreenProps, useGo } from '@app/navigation/routes';
import { useSelect } from '@app/store';

import { useOwnShares } from '../useOwnShares';

const isShareable = (item: Item): boolean =>
  !item.retired && item.ownership !== 'borrowed';

export function CollaboratorScreen({
  route,
}: ScreenProps<'Collaborator'>): ReactElement {
  const ours = useOwnShares('active').find(({ id }) => id === route.params.id);
  const theirs = useSelect(state =>
    [...state.records.shares.values()].find(
      share => share.fromWorkspaceId === ours?.toWorkspaceId,
    ),
  );
  return ours && theirs ? (
    <Collaborator ours={ours} theirs={theirs} />
  ) : (
    <GonePage noun="collaborator" />
  );
}

function Collaborator({
  ours,
  theirs,
}: {
  ours: Share;
  theirs: Share;
}): ReactElement {
  const go = useGo();
  const save = useSave();
  const attempt = useAttempt();
  const { confirm } = useDialogs();
  const [draft, setDraft] = useState<{ from: string[]; to: string[] } | null>(
    null,
  );

  async function saveDraft(): Promise<void> {
    if (draft)
      await save(
        'PATCH',
        `/shares/${ours.id}`,
        kitContentsChange(draft.from, draft.to),
      );
    setDraft(null);
  }

  async function end(): Promise<void> {
    const agreed = await confirm({
      title: `Stop sharing with ${ours.partnerName}?`,
      message:
        'Neither of you will see the other’s gear, and open requests are cancelled.',
      confirmLabel: 'Stop sharing',
      destructive: true,
    });
    if (!agreed) return;
    await save('DELETE', `/shares/${ours.id}`);
    if (go.isFocused()) go.goBack();
  }

  return (
    <Page
      title={ours.partnerName ?? ''}
      footer={
        draft && (
          <Button
            large
            label="Save shared gear"
            onPress={() => attempt(saveDraft)}
          />
        )
      }
    >
      <Section title="They share">
        <Row
          title="See and borrow"
          value={countOf(theirs.itemIds.length, 'item')}
          onPress={() => go.navigate('BorrowForm', { shareId: theirs.id })}
        />
      </Section>
      <GearPicker
        label="You share"
        filter={isShareable}
        value={draft?.to ?? ours.itemIds}
        onChange={to => setDraft({ from: draft?.from ?? ours.itemIds, to })}
      />
      <Section footer="A collaborator sees only the names, photos and busy times of shared gear.">
        <ActionRow
          destructive
          icon="link-off"
          label="End collaboration"
          onPress={() => attempt(end)}
        />
      </Section>
    </Page>
  );
}
