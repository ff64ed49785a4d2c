import { type ReactElement, useState } from 'react';

import type { RowNote } from '@gear-tracker/domain';

import { ActionRow, Row, Section } from '@app/components';

const shownAtFirst = 5;

interface Props {
  title: string;
  count: number;
  /** The first of them. */
  rows: readonly RowNote[];
  refused?: boolean;
}

export function PreviewRows({
  title,
  count,
  rows,
  refused,
}: Props): ReactElement | null {
  const [expanded, setExpanded] = useState(false);
  if (!count) return null;
  const shown = expanded ? rows : rows.slice(0, shownAtFirst);
  const unlisted = expanded ? count - rows.length : 0;
  return (
    <Section
      title={`${title}: ${count.toLocaleString()}`}
      footer={unlisted ? `And ${unlisted.toLocaleString()} more.` : undefined}
    >
      {shown.map(({ row, message }) =>
        refused ? (
          <Row
            key={row}
            title={`Row ${row}`}
            titleTone="danger"
            subtitle={message}
          />
        ) : (
          <Row key={row} title={message} value={`Row ${row}`} />
        ),
      )}
      {shown.length < rows.length && (
        <ActionRow
          label="Show more"
          aria-label={`Show more: ${title}`}
          onPress={() => setExpanded(true)}
        />
      )}
    </Section>
  );
}
