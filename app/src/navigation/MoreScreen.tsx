import type { ReactElement } from 'react';

import { groupBy } from '@gear-tracker/domain';

import { Page, Row, Section } from '@app/components';
import { AccountSection } from '@app/features/account/components/AccountSection';

import { openEntry, useGo } from './routes';
import { useMenu } from './useMenu';

export function MoreScreen(): ReactElement {
  const go = useGo();
  return (
    <Page root title="More">
      {[...groupBy(useMenu(), entry => entry.group)].map(([group, entries]) => (
        <Section key={group} title={group}>
          {entries.map(({ label, icon, hue, route }) => (
            <Row
              key={route}
              title={label}
              icon={icon}
              hue={hue}
              onPress={() => openEntry(go, route)}
            />
          ))}
        </Section>
      ))}
      <AccountSection />
    </Page>
  );
}
