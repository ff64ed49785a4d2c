import type { ReactElement } from 'react';

import { ActionRow, QrCode, Section, Stack, Text } from '@app/components';
import { type Routes, useGo } from '@app/navigation/routes';

interface Props {
  payload: string;
  caption: string;
  print: Routes['Labels'];
}

/** An item's or a kit's code, which another phone can scan straight off the screen. */
export function LabelSection({ payload, caption, print }: Props): ReactElement {
  const go = useGo();
  return (
    <Section title="Label">
      <Stack padded center gap="sm">
        <QrCode value={payload} label={`QR code for ${caption}`} size={112} />
        <Text variant="headline" center selectable>
          {caption}
        </Text>
      </Stack>
      <ActionRow
        icon="printer"
        label="Print label"
        onPress={() => go.navigate('Labels', print)}
      />
    </Section>
  );
}
