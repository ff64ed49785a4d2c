import type { ReactElement } from 'react';

import { ActionRow, Section } from '@app/components';
import { useAccount } from '@app/store';

export function AccountSection(): ReactElement {
  const account = useAccount();
  return (
    <Section>
      <ActionRow
        label="Sign out"
        destructive
        onPress={() => account.signOut()}
      />
    </Section>
  );
}
