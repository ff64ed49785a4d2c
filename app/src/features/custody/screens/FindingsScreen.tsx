import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { type Findings, findingsSchema, itemTitle } from '@gear-tracker/domain';

import {
  FormPage,
  FormSwitch,
  FormText,
  Section,
  Segmented,
} from '@app/components';
import { conditionOptions } from '@app/features/common/conditionOptions';
import { submitter } from '@app/features/common/submit';
import { PhotoField } from '@app/features/photos/PhotoField';
import { selectTray } from '@app/features/scan/trayState';
import { useTray } from '@app/features/scan/useTray';
import type { ScreenProps } from '@app/navigation/routes';
import { useGear, useReplica, useSelect } from '@app/store';

import { useConfirm } from '../useConfirm';
import { useLoanActions } from '../useLoanActions';

const saveLabels = { tray: 'Done', checkIn: 'Check in', report: 'Save' };

export function FindingsScreen({
  route,
  navigation,
}: ScreenProps<'Findings'>): ReactElement {
  const { id: itemId, purpose } = route.params;
  const { custody } = useReplica();
  const tray = useTray();
  const confirm = useConfirm();
  const { checkIn } = useLoanActions();
  const gear = useGear(itemId);
  const noted = useSelect(state =>
    purpose === 'tray' ? selectTray(state).findings[itemId] : undefined,
  );
  const form = useForm({
    resolver: zodResolver(findingsSchema),
    defaultValues: {
      ...noted,
      photoKeys: noted?.photoKeys ?? [],
      condition: noted?.condition ?? gear?.item.condition,
      needsRepair: noted?.needsRepair ?? purpose === 'report',
    },
  });

  async function save({
    condition,
    notes,
    photoKeys,
    ...rest
  }: Findings): Promise<void> {
    // An unchanged condition is not a finding, and must not overwrite a colleague's.
    const findings = {
      ...rest,
      notes: notes || undefined,
      photoKeys: photoKeys?.length ? photoKeys : undefined,
      condition: condition === gear?.item.condition ? undefined : condition,
    };
    const leave = (): void => navigation.goBack();
    if (purpose === 'tray') {
      tray.note(itemId, findings);
      return leave();
    }
    if (purpose === 'checkIn' && gear?.checkout)
      return checkIn([{ itemId, ...findings }], leave);
    const summary = findings.needsRepair ? 'Flagged for repair' : 'Notes saved';
    return confirm(() => custody.report([{ itemId, ...findings }]), {
      summary,
      onQueued: leave,
    });
  }

  return (
    <FormPage
      title="Condition"
      saveLabel={saveLabels[purpose]}
      dirty={form.formState.isDirty}
      onSave={submitter(form, save)}
    >
      <Section title={gear && itemTitle(gear.item)}>
        <FormSwitch
          control={form.control}
          name="needsRepair"
          title="Needs repair"
        />
        <FormText control={form.control} name="notes" label="Notes" multiline />
      </Section>
      <Controller
        control={form.control}
        name="condition"
        render={({ field }) => (
          <Segmented
            label="Condition"
            options={conditionOptions}
            value={field.value ?? 'good'}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="photoKeys"
        render={({ field }) => (
          <PhotoField value={field.value} onChange={field.onChange} />
        )}
      />
    </FormPage>
  );
}
