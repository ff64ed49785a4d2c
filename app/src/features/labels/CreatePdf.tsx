import { type ReactElement, useState } from 'react';

import {
  countOf,
  type Label,
  labelPageCount,
  labelsPerPage,
  type LabelStock,
  layOutLabels,
} from '@gear-tracker/domain';

import { Banner, Button, Text } from '@app/components';
import { sharePdf } from '@app/platform/pdf';

interface Props {
  labels: readonly Label[];
  stock: LabelStock;
  start: number;
}

function summaryOf({ labels, stock, start }: Props): string {
  if (labels.length === 0) return 'Choose what to label';
  const count = countOf(labels.length, 'label');
  const sheets = countOf(labelPageCount(labels.length, stock, start), 'sheet');
  return labelsPerPage(stock) > 1 ? `${count} on ${sheets}` : count;
}

export function CreatePdf(props: Props): ReactElement {
  const { labels, stock, start } = props;
  const [state, setState] = useState<'ready' | 'busy' | 'failed'>('ready');

  async function create(): Promise<void> {
    setState('busy');
    // Lets the spinner show before a long sheet holds up the thread.
    await new Promise(resolve => setTimeout(resolve));
    try {
      await sharePdf(layOutLabels(labels, stock, start));
      setState('ready');
    } catch {
      setState('failed');
    }
  }

  return (
    <>
      {state === 'failed' && (
        <Banner
          tone="danger"
          message="The PDF could not be made. Try again, or choose fewer labels."
        />
      )}
      <Text variant="subhead" tone="secondary" center>
        {summaryOf(props)}
      </Text>
      <Button
        large
        icon="printer"
        label="Create PDF"
        disabled={labels.length === 0}
        busy={state === 'busy'}
        onPress={create}
      />
    </>
  );
}
