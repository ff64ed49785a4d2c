import type { ReactElement } from 'react';

import { countOf } from '@gear-tracker/domain';

import { Banner, Button, ProgressBar, Stack, Text } from '@app/components';

import type { Importer } from '../useImport';

export function ImportFooter({
  draft,
  progress,
  failure,
  commit,
}: Importer): ReactElement {
  const {
    created = 0,
    updated = 0,
    unchanged = 0,
    refused = 0,
  } = draft?.preview ?? {};
  const saving = created + updated - unchanged;
  const label = `Import ${countOf(saving, 'item')}${refused ? `, skip ${refused}` : ''}`;
  return (
    <Stack>
      {!!failure && <Banner tone="danger" message={failure} />}
      {progress && (
        <>
          <Text variant="subhead" tone="secondary">
            {progress.sent < 1 ? 'Sending the file' : progress.label}…
          </Text>
          <ProgressBar label={progress.label} value={progress.sent} />
        </>
      )}
      {draft && (
        <Button
          large
          label={saving ? label : 'Nothing to import'}
          busy={!!progress}
          disabled={!saving}
          onPress={() => commit(draft)}
        />
      )}
    </Stack>
  );
}
