import { type ReactElement, useState } from 'react';

import { itemTitle } from '@gear-tracker/domain';

import { ActionRow, Banner, Section, Stack } from '@app/components';
import { selectItems, useSelect } from '@app/store';

import { ChoiceRow } from './ChoiceRow';
import { GearPickerModal, type GearPickerModalProps } from './GearPickerModal';
import { ScanToChoose } from './ScanToChoose';

interface Props extends Omit<GearPickerModalProps, 'title' | 'onClose'> {
  label: string;
  error?: string;
}

// A form is not virtualized, so a long choice is drawn a part at a time.
const rowsAtOnce = 50;

/** A form's field for many items: buttons to pick or scan, above what is chosen. */
export function GearPicker({ label, error, ...choice }: Props): ReactElement {
  const { value, onChange, describe } = choice;
  const items = useSelect(selectItems);
  const [open, setOpen] = useState<'list' | 'camera' | null>(null);
  const [shown, setShown] = useState(rowsAtOnce);
  const chosen = value.flatMap(id => items.get(id) ?? []);
  const close = (): void => setOpen(null);

  return (
    <Stack gap="sm">
      {!!error && <Banner tone="danger" message={error} />}
      <Section title={chosen.length ? `${label} (${chosen.length})` : label}>
        <ActionRow
          icon="format-list-checks"
          label="Choose items"
          onPress={() => setOpen('list')}
        />
        <ActionRow
          icon="qrcode-scan"
          label="Scan items"
          onPress={() => setOpen('camera')}
        />
        {chosen.slice(0, shown).map(item => (
          <ChoiceRow
            key={item.id}
            itemId={item.id}
            describe={describe}
            actions={[
              {
                label: `Remove ${itemTitle(item)}`,
                icon: 'close',
                onPress: () => onChange(value.filter(id => id !== item.id)),
              },
            ]}
          />
        ))}
        {chosen.length > shown && (
          <ActionRow
            label="Show more"
            onPress={() => setShown(shown + rowsAtOnce)}
          />
        )}
      </Section>
      <GearPickerModal
        {...choice}
        visible={open === 'list'}
        title="Choose items"
        onClose={close}
      />
      {open === 'camera' && <ScanToChoose {...choice} onClose={close} />}
    </Stack>
  );
}
