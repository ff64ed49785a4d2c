import { type ReactElement, useState } from 'react';

import { MINUTE } from '@gear-tracker/domain';

import { ActionRow, Section } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { files } from '@app/platform/files';
import { useReplica } from '@app/store';

export function ExportSection(): ReactElement {
  const { call } = useReplica();
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);

  async function share(): Promise<void> {
    setBusy(true);
    const csv = await call<string>({
      url: '/items/export.csv',
      responseType: 'text',
      timeout: MINUTE,
    }).finally(() => setBusy(false));
    await files.shareText({
      name: 'gear.csv',
      mimeType: 'text/csv',
      // Receiving text drops the byte-order mark, which spreadsheets need to see UTF-8.
      text: csv.replace(/^\uFEFF?/, '\uFEFF'),
    });
  }

  return (
    <Section
      title="Export"
      footer="Edit the file in a spreadsheet and import it again to change many items at once."
    >
      <ActionRow
        label="Export gear as CSV"
        icon="download"
        disabled={busy}
        onPress={() => void attempt(share)}
      />
    </Section>
  );
}
