import type { CodeProblem } from '@gear-tracker/domain';

import type { CameraState } from '@app/platform/contracts';

export const codeProblems: Record<
  CodeProblem,
  { title: string; advice?: string }
> = {
  other_workspace: {
    title: 'Not in this workspace',
    advice: "This is another team's label.",
  },
  gone: {
    title: 'Not in your gear list',
    advice: 'It was deleted, is not shared with you, or has not synced yet.',
  },
  not_a_label: { title: 'Not a gear label' },
  shared_serial: {
    title: 'Several items have this serial',
    advice: 'Scan the gear label, or search.',
  },
  unknown: { title: 'Unknown code' },
};

export const cameraProblems: Partial<Record<CameraState, string>> = {
  denied: 'Camera access is denied. Allow it in your settings to scan.',
  absent: 'This device has no camera. A USB or Bluetooth scanner works here.',
  insecure:
    'Browsers block the camera on plain HTTP. Open this server over HTTPS to scan.',
  failed: 'The camera did not start. Another app may be using it.',
};
