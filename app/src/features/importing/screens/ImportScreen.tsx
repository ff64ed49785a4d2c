import type { ReactElement } from 'react';

import { countOf, type ImportResult } from '@gear-tracker/domain';

import { ActionRow, Banner, Page, Row, Section } from '@app/components';
import { openTab, useGo } from '@app/navigation/routes';
import { useCan } from '@app/store';

import { ColumnChoices } from '../components/ColumnChoices';
import { ExportSection } from '../components/ExportSection';
import { ImportFooter } from '../components/ImportFooter';
import { PreviewRows } from '../components/PreviewRows';
import { useImport } from '../useImport';

const advice =
  'A CSV or XLSX file with a header row. A name for each item is enough. You see a preview before anything is saved.';

function Imported({ result }: { result: ImportResult }): ReactElement {
  const go = useGo();
  const { created, updated, unchanged, refused } = result;
  return (
    <Banner
      tone="success"
      title="Imported"
      message={`${countOf(created, 'item')} added, ${updated - unchanged} updated, ${refused} skipped.`}
      actions={[{ label: 'Show gear', onPress: () => openTab(go, 'Gear') }]}
    />
  );
}

function Preview({ preview }: { preview: ImportResult }): ReactElement {
  const { created, updated, unchanged, refused } = preview;
  return (
    <>
      <PreviewRows
        refused
        title="Refused"
        count={refused}
        rows={preview.errors}
      />
      <PreviewRows
        title="To update"
        count={updated - unchanged}
        rows={preview.changes}
      />
      <PreviewRows title="To add" count={created} rows={preview.creations} />
      {unchanged > 0 && (
        <Section>
          <Row title="Already up to date" value={unchanged.toLocaleString()} />
        </Section>
      )}
    </>
  );
}

export function ImportScreen(): ReactElement {
  const mayImport = useCan('gear.edit');
  const importer = useImport();
  const { draft, progress, failure, imported } = importer;
  return (
    <Page
      title={mayImport ? 'Import and export' : 'Export'}
      footer={(draft ?? progress ?? failure) && <ImportFooter {...importer} />}
    >
      {imported && <Imported result={imported} />}
      {mayImport && (
        <Section title="Import" footer={draft ? undefined : advice}>
          {draft && (
            <Row icon="file-delimited" hue="green" title={draft.file.name} />
          )}
          <ActionRow
            label={draft ? 'Choose another file' : 'Choose a file'}
            icon="upload"
            disabled={!!progress}
            onPress={importer.pick}
          />
        </Section>
      )}
      {draft ? (
        <>
          <Preview preview={draft.preview} />
          <ColumnChoices
            draft={draft}
            disabled={!!progress}
            onChange={choices => importer.revise(draft, choices)}
          />
        </>
      ) : (
        <ExportSection />
      )}
    </Page>
  );
}
