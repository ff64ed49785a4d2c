import { useState } from 'react';

import {
  type ColumnMapping,
  type DateOrder,
  type ImportResult,
  limits,
  MINUTE,
  newId,
} from '@gear-tracker/domain';

import { useWithinPlan } from '@app/features/common/useSave';
import type { PickedFile } from '@app/platform/contracts';
import { files } from '@app/platform/files';
import { useReplica } from '@app/store';

export interface Choices {
  columns?: ColumnMapping;
  dateOrder?: DateOrder;
}

export interface Draft extends Choices {
  file: PickedFile;
  preview: ImportResult;
  /** A commit that is sent again after a lost reply keeps it, so it is applied once. */
  key: string;
}

interface Progress {
  label: string;
  /** The share of the file that has been sent. */
  sent: number;
}

export interface Importer {
  draft?: Draft;
  progress?: Progress;
  failure?: string;
  imported?: ImportResult;
  pick(): void;
  revise(draft: Draft, choices: Choices): void;
  commit(draft: Draft): void;
}

export function useImport(): Importer {
  const { call, sync } = useReplica();
  const withinPlan = useWithinPlan();
  const [draft, setDraft] = useState<Draft>();
  const [progress, setProgress] = useState<Progress>();
  const [failure, setFailure] = useState<string>();
  const [imported, setImported] = useState<ImportResult>();

  function attempt(step: () => Promise<void>): void {
    setFailure(undefined);
    step()
      .catch((error: Error) => setFailure(error.message))
      .finally(() => setProgress(undefined));
  }

  function send(
    label: string,
    { file, columns, dateOrder }: Choices & { file: PickedFile },
    committing?: { key: string; skipRefused: boolean },
  ): Promise<ImportResult> {
    const body = new FormData();
    body.append('file', file.formPart);
    setProgress({ label, sent: 0 });
    return call({
      method: 'POST',
      url: '/items/import',
      body,
      params: {
        columns: columns?.join(','),
        dateOrder,
        commit: !!committing,
        skipRefused: committing?.skipRefused,
      },
      headers: {
        // On phones, a form without it is sent as URL-encoded text.
        'content-type': 'multipart/form-data',
        ...(committing && { 'idempotency-key': committing.key }),
      },
      timeout: 5 * MINUTE,
      onUploadProgress: ({ progress: sent = 0 }) =>
        setProgress(shown => shown && { label, sent }),
    });
  }

  async function preview(next: Choices & { file: PickedFile }): Promise<void> {
    const result = await send('Checking the file', next);
    setDraft({ ...next, preview: result, key: newId(20) });
  }

  return {
    draft,
    progress,
    failure,
    imported,
    pick: () =>
      attempt(async () => {
        const file = await files.pickSpreadsheet();
        if (!file) return;
        setDraft(undefined);
        setImported(undefined);
        if (file.size > limits.importBytes)
          throw new Error(
            `This file is over the limit of ${limits.importBytes / 2 ** 20} MB. Split it.`,
          );
        await preview({ file });
      }),
    revise: (current, choices) =>
      attempt(() => preview({ ...current, ...choices })),
    commit: current =>
      attempt(async () => {
        const skipRefused = current.preview.refused > 0;
        const result = await withinPlan(() =>
          send('Importing', current, { key: current.key, skipRefused }),
        );
        await sync();
        setDraft(undefined);
        setImported(result);
      }),
  };
}
