import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import {
  asanaTokenSchema,
  type Connection,
  type Tool,
  toolNames,
} from '@gear-tracker/domain';

import {
  ActionRow,
  Banner,
  Page,
  Row,
  Section,
  Spinner,
  useDialogs,
} from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useFetched } from '@app/features/common/useFetched';
import { useReplica } from '@app/store';

export function IntegrationsScreen(): ReactElement {
  const { call, save } = useReplica();
  const { prompt } = useDialogs();
  const attempt = useAttempt();
  const { data, error, retry } = useFetched<{ data: Connection[] }>(
    '/integrations',
  );

  async function connect(tool: Tool): Promise<void> {
    const url = `/integrations/${tool}`;
    if (tool === 'basecamp')
      return Linking.openURL(
        (await call<{ url: string }>({ method: 'POST', url })).url,
      );
    const token = await prompt({
      title: 'Connect Asana',
      message:
        "Make a token in Asana's developer console. Tasks sync as the person who made it.",
      label: 'Personal access token',
      confirmLabel: 'Connect',
      secure: true,
      validate: typed =>
        asanaTokenSchema.safeParse({ token: typed }).error?.issues[0]?.message,
    });
    if (token) await save('POST', url, { token });
  }

  return (
    <Page
      title="Integrations"
      subtitle="Sync an event's tasks from its Sync tab."
    >
      {!!error && (
        <Banner
          tone="warning"
          message={error}
          actions={[{ label: 'Try again', onPress: retry }]}
        />
      )}
      {!data && !error && <Spinner />}
      {data?.data.map(({ tool, accountName, available }) => (
        <Section
          key={tool}
          footer={
            available
              ? undefined
              : 'Whoever runs this server must first register it with Basecamp.'
          }
        >
          <Row title={toolNames[tool]} value={accountName ?? 'Not connected'} />
          {accountName === null ? (
            <ActionRow
              label={`Connect ${toolNames[tool]}`}
              disabled={!available}
              onPress={() => attempt(() => connect(tool))}
            />
          ) : (
            <ActionRow
              destructive
              label={`Disconnect ${toolNames[tool]}`}
              onPress={() =>
                attempt(() => save('DELETE', `/integrations/${tool}`))
              }
            />
          )}
        </Section>
      ))}
    </Page>
  );
}
