import { type ReactElement, useState } from 'react';

import { type LinkState, type Tool, toolNames } from '@gear-tracker/domain';

import {
  ActionRow,
  Banner,
  Button,
  EmptyState,
  PickerModal,
  Row,
  Section,
  Spinner,
} from '@app/components';
import { capitalized, formatTime } from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { useFetched } from '@app/features/common/useFetched';
import { useGo } from '@app/navigation/routes';
import { useCan, useNow, useReplica } from '@app/store';

/** An outside tool may page slowly, or ask us to wait. */
const timeout = 180_000;

function Unlinked({
  eventId,
  tools,
}: {
  eventId: string;
  tools: Tool[];
}): ReactElement {
  const { call, save } = useReplica();
  const go = useGo();
  const attempt = useAttempt();
  const mayConnect = useCan('integrations.manage');
  const mayLink = useCan('event.edit') || mayConnect;
  const [offer, setOffer] = useState<{
    tool: Tool;
    data: { id: string; name: string }[];
  }>();
  const choose = (tool: Tool): Promise<void> =>
    attempt(async () =>
      setOffer({
        tool,
        ...(await call<{ data: [] }>({
          url: '/integrations/projects',
          params: { tool },
          timeout,
        })),
      }),
    );

  if (!tools.length) {
    return (
      <EmptyState
        title="Not connected"
        message="Tasks can sync with Asana or Basecamp once an Admin has connected one."
        actions={
          mayConnect
            ? [
                {
                  label: 'Open Integrations',
                  onPress: () => go.navigate('Integrations'),
                },
              ]
            : undefined
        }
      />
    );
  }
  return (
    <>
      <EmptyState
        title="Not linked"
        message="Link this event to a project, and their tasks sync both ways."
        actions={
          mayLink
            ? tools.map(tool => ({
                label: `Link to ${toolNames[tool]}`,
                onPress: () => choose(tool),
              }))
            : undefined
        }
      />
      <PickerModal
        visible={!!offer}
        title="Project"
        options={offer?.data.map(({ id, name }) => ({ id, title: name })) ?? []}
        value={null}
        onChange={project =>
          attempt(() =>
            save('PUT', `/events/${eventId}/link`, {
              tool: offer?.tool,
              project,
            }),
          )
        }
        onClose={() => setOffer(undefined)}
      />
    </>
  );
}

export function EventSyncTab({ eventId }: { eventId: string }): ReactElement {
  const { call, save, sync } = useReplica();
  const now = useNow();
  const attempt = useAttempt();
  const { data, error, retry } = useFetched<LinkState>(
    `/events/${eventId}/link`,
  );
  const maySync = [
    useCan('event.edit'),
    useCan('integrations.manage'),
  ].includes(true);
  const [busy, setBusy] = useState(false);

  async function syncNow(): Promise<void> {
    setBusy(true);
    await attempt(() =>
      call({ method: 'POST', url: `/events/${eventId}/sync`, timeout }).then(
        sync,
      ),
    );
    setBusy(false);
  }

  if (!data)
    return error ? (
      <Banner
        tone="warning"
        message={error}
        actions={[{ label: 'Try again', onPress: retry }]}
      />
    ) : (
      <Spinner />
    );
  const link = data.externalLink;
  if (!link) return <Unlinked eventId={eventId} tools={data.connectedTools} />;
  return (
    <>
      {!!link.error && (
        <Banner
          tone="danger"
          title="The last sync failed"
          message={link.error}
        />
      )}
      <Section>
        <Row title={toolNames[link.tool]} value={link.name} />
        <Row
          title="Last sync"
          value={
            link.lastSyncAt
              ? capitalized(formatTime(link.lastSyncAt, now))
              : 'Never'
          }
        />
        {maySync && (
          <ActionRow
            destructive
            label="Unlink"
            onPress={() =>
              attempt(() => save('DELETE', `/events/${eventId}/link`))
            }
          />
        )}
      </Section>
      {maySync && (
        <Button icon="sync" label="Sync tasks" busy={busy} onPress={syncNow} />
      )}
    </>
  );
}
