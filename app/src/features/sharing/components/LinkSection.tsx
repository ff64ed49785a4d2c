import { type ReactElement, useState } from 'react';

import { shareCodeDays, type ShareWithCode } from '@gear-tracker/domain';

import { ActionRow, Row, Section, useDialogs } from '@app/components';
import { formatTime } from '@app/features/common/time';
import { useAttempt } from '@app/features/common/useAttempt';
import { useSave } from '@app/features/common/useSave';
import { useGo } from '@app/navigation/routes';
import { host } from '@app/platform/host';
import { useNow } from '@app/store';

import { useOwnShares } from '../useOwnShares';

export function LinkSection(): ReactElement {
  const go = useGo();
  const now = useNow();
  const save = useSave();
  const attempt = useAttempt();
  const { toast } = useDialogs();
  const unused = useOwnShares('pending');
  const [codes, setCodes] = useState<Record<string, string>>({});

  async function makeCode(): Promise<void> {
    const { id, code } = await save<ShareWithCode>('POST', '/shares', {});
    setCodes(known => ({ ...known, [id]: code }));
  }

  async function copy(code: string): Promise<void> {
    await host.copyText(code);
    toast({ message: 'Code copied' });
  }

  return (
    <Section
      title="Link a workspace"
      footer={`One of you makes a code and the other enters it. A code works once, for ${shareCodeDays} days, and is shown only until you leave this page.`}
    >
      <ActionRow
        icon="key"
        label="Make a code"
        onPress={() => attempt(makeCode)}
      />
      <ActionRow
        icon="link"
        label="Enter a code"
        onPress={() => go.navigate('ShareCode')}
      />
      {unused.map(({ id, codeExpiresAt }) => {
        const code = codes[id];
        const expiry = Date.parse(codeExpiresAt ?? '');
        return (
          <Row
            key={id}
            title={code ?? 'Unused code'}
            subtitle={`${expiry > now ? 'Expires' : 'Expired'} ${formatTime(expiry, now)}`}
            actions={[
              ...(code
                ? [
                    {
                      label: 'Copy code',
                      icon: 'content-copy' as const,
                      onPress: () => attempt(() => copy(code)),
                    },
                  ]
                : []),
              {
                label: 'Withdraw code',
                icon: 'close',
                onPress: () => attempt(() => save('DELETE', `/shares/${id}`)),
              },
            ]}
          />
        );
      })}
    </Section>
  );
}
