import type { ReactElement } from 'react';

import type { Invite } from '@gear-tracker/domain';

import {
  ActionRow,
  Banner,
  Button,
  Page,
  QrCode,
  Section,
  Stack,
  Text,
  useDialogs,
} from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useGo } from '@app/navigation/routes';
import { host } from '@app/platform/host';
import { useAccountState } from '@app/store';

export function InviteReady({
  invite: { member, link },
}: {
  invite: Invite;
}): ReactElement {
  const go = useGo();
  const attempt = useAttempt();
  const { toast } = useDialogs();
  const isMailed = useAccountState().me?.mailIsSetUp;

  async function copy(): Promise<void> {
    await host.copyText(link);
    toast({ message: 'Link copied' });
  }

  return (
    <Page root title={`${member.displayName} is invited`}>
      <Banner
        tone={isMailed ? 'success' : 'warning'}
        message={
          isMailed
            ? `The link is on its way to ${member.email}.`
            : 'Mail is not set up on this server, so nothing was sent. Pass the link on yourself.'
        }
      />
      <Section footer="The link works once, for whoever opens it, and is shown only now.">
        <Stack padded>
          <QrCode value={link} label="QR code of the invite link" size={180} />
          <Text selectable variant="footnote" tone="secondary" center>
            {link}
          </Text>
        </Stack>
        <ActionRow
          label="Copy link"
          icon="content-copy"
          onPress={() => attempt(copy)}
        />
      </Section>
      <Button large label="Done" onPress={() => go.goBack()} />
    </Page>
  );
}
