import { type ReactElement, type ReactNode, useState } from 'react';

import type { CodeMatch } from '@gear-tracker/domain';

import { Banner, ModalBar, ModalWindow, Stack } from '@app/components';
import type { CameraState } from '@app/platform/contracts';
import { signal } from '@app/platform/feedback';
import { useReplica } from '@app/store';

import { cameraProblems, codeProblems } from '../wording';
import { TypedCodes } from './TypedCodes';
import { Viewfinder } from './Viewfinder';

interface Props {
  title: string;
  /** A kit is reported as its items. */
  onItem(itemId: string): void;
  onClose(): void;
  /** Shown under the camera. */
  children?: ReactNode;
}

function OpenScanModal({
  title,
  onItem,
  onClose,
  children,
}: Props): ReactElement {
  const { store } = useReplica();
  const [camera, setCamera] = useState<CameraState>('starting');
  const [problem, setProblem] = useState<string>();
  const message = problem ?? cameraProblems[camera];

  function read(matches: CodeMatch[]): void {
    const failed = matches.find(match => match.kind === 'problem');
    setProblem(failed && codeProblems[failed.problem].title);
    signal(failed ? 'problem' : 'read');
    for (const match of matches) {
      if (match.kind === 'item') onItem(match.id);
      if (match.kind === 'kit')
        store
          .getState()
          .records.kits.get(match.id)
          ?.itemIds.forEach(id => onItem(id));
    }
  }

  return (
    <ModalWindow label={title} onClose={onClose}>
      <ModalBar title={title} confirm={{ label: 'Done', onPress: onClose }} />
      <Viewfinder active onRead={read} onState={setCamera} />
      <TypedCodes active onRead={read} />
      <Stack padded>
        {!!message && <Banner tone="warning" message={message} />}
        {children}
      </Stack>
    </ModalWindow>
  );
}

/** A camera for choosing gear, outside the tray. */
export function ScanModal({
  visible,
  ...props
}: Props & { visible: boolean }): ReactElement | null {
  return visible ? <OpenScanModal {...props} /> : null;
}
