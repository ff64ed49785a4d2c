import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@app/components';
import { position } from '@app/platform/position';
import { type Remembered, useRemembered } from '@app/store';

const answered: Remembered<boolean> = {
  name: 'positionOfferAnswered',
  initial: false,
};

/** Asks for the location after a confirm, when it can no longer be in the way of one. */
export function PositionOffer(): ReactElement | null {
  const [isAnswered, setAnswered] = useRemembered(answered);
  const [isUnasked, setUnasked] = useState(false);
  useEffect(
    () =>
      void position.permission().then(state => setUnasked(state === 'unasked')),
    [],
  );
  if (isAnswered || !isUnasked) return null;

  function allow(): void {
    setAnswered(true);
    void position.ask();
  }

  return (
    <Banner
      tone="info"
      icon="map-marker"
      message="Record where gear goes out and comes back? Your team sees the place in its history."
      actions={[
        { label: 'Allow location', onPress: allow },
        { label: 'Not now', onPress: () => setAnswered(true) },
      ]}
    />
  );
}
