import { type ReactElement, useState } from 'react';

import { Button, Inline } from '@app/components';

import type { TrayConfirms } from '../useTrayConfirms';

const slots = [
  { kind: 'out', tone: 'info', idleLabel: 'Check out' },
  { kind: 'in', tone: 'success', idleLabel: 'Check in' },
  { kind: 'takeOver', tone: 'warning', idleLabel: 'Take over' },
] as const;

/** A used button keeps its place, or its neighbour would slide under a second tap. */
export function ConfirmButtons({
  confirms,
}: {
  confirms: TrayConfirms;
}): ReactElement {
  const [used, setUsed] = useState<keyof TrayConfirms>();
  return (
    <Inline>
      {slots.map(
        ({ kind, tone, idleLabel }) =>
          (confirms[kind] || kind === used) && (
            <Button
              key={kind}
              large
              grow
              tone={tone}
              label={confirms[kind]?.label ?? idleLabel}
              disabled={!confirms[kind]}
              onPress={() => {
                setUsed(kind);
                void confirms[kind]?.run();
              }}
            />
          ),
      )}
    </Inline>
  );
}
