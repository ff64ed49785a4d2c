import {
  layOutDocument,
  manifestCsv,
  manifestDocument,
  type ManifestItem,
  paperFor,
  type ProductionEvent,
} from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { files } from '@app/platform/files';
import { sharePdf } from '@app/platform/pdf';
import { fileNameOf } from '@app/platform/printing/fileName';

/** Asks for a format and shares the manifest. It is made on the device, so it needs no signal. */
export function useManifest(
  event: ProductionEvent,
  items: readonly ManifestItem[],
): () => Promise<void> {
  const { choose } = useDialogs();
  const attempt = useAttempt();
  return () =>
    attempt(async () => {
      const format = await choose({
        title: 'Export the manifest',
        options: [
          {
            id: 'pdf',
            title: 'PDF',
            subtitle: 'To print, with tick boxes',
            icon: 'printer',
          },
          {
            id: 'csv',
            title: 'CSV',
            subtitle: 'For a spreadsheet',
            icon: 'file-delimited',
          },
        ],
      });
      const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      if (format === 'pdf')
        await sharePdf(
          layOutDocument(
            manifestDocument(event, items, {
              paper: paperFor(locale),
              timeZone,
            }),
          ),
        );
      if (format === 'csv')
        await files.shareText({
          name: `${fileNameOf(`Manifest ${event.name}`)}.csv`,
          mimeType: 'text/csv',
          text: manifestCsv(items),
        });
    });
}
