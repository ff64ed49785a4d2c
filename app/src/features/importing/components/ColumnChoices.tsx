import type { ReactElement } from 'react';

import {
  type DateOrder,
  type ImportField,
  importFieldLabels,
  importFields,
} from '@gear-tracker/domain';

import { PickerField, Section } from '@app/components';

import type { Choices, Draft } from '../useImport';

const fieldOptions = importFields.map(id => ({
  id,
  title: importFieldLabels[id],
}));
const dateOrderOptions: { id: DateOrder; title: string }[] = [
  { id: 'day_first', title: 'Day first' },
  { id: 'month_first', title: 'Month first' },
];

interface Props {
  draft: Draft;
  disabled: boolean;
  onChange: (choices: Choices) => void;
}

export function ColumnChoices({
  draft: { preview, dateOrder },
  disabled,
  onChange,
}: Props): ReactElement {
  /** The column that had this field before gives it up. */
  const assign = (chosen: ImportField | null, column: number): void =>
    onChange({
      columns: preview.columns.map(({ field }, at) => {
        if (at === column) return chosen;
        return field === chosen ? null : field;
      }),
    });

  return (
    <Section title="Columns" footer="Choose a column to change what it holds.">
      {(preview.needsDateOrder || dateOrder) && (
        <PickerField
          label="Date order"
          options={dateOrderOptions}
          value={dateOrder}
          error={dateOrder ? undefined : 'Some dates can be read both ways.'}
          disabled={disabled}
          onChange={id => onChange({ dateOrder: id as DateOrder })}
        />
      )}
      {preview.columns.map(
        ({ header, example, field }, at) =>
          !!(header || example) && (
            <PickerField
              key={at}
              label={header || `Column ${at + 1}`}
              hint={example || undefined}
              options={fieldOptions}
              noneLabel="Leave out"
              value={field}
              disabled={disabled}
              onChange={id => assign(id as ImportField | null, at)}
            />
          ),
      )}
    </Section>
  );
}
