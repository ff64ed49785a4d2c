import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@app/components';
import { notifier } from '@app/platform/notifier';
import { useRemembered } from '@app/store';

import { offerIsAnswered, reminderIsComing } from './offer';

/** Offers notifications once there is something to be reminded of. Only its button prompts. */
export function ReminderOffer(): ReactElement | null {
  const [isComing] = useRemembered(reminderIsComing);
  const [isAnswered, setAnswered] = useRemembered(offerIsAnswered);
  const [mayAsk, setMayAsk] = useState(false);
  useEffect(() => {
    if (isComing)
      void notifier.permission().then(state => setMayAsk(state === 'unasked'));
  }, [isComing]);
  if (!isComing || !mayAsk || isAnswered) return null;

  const close = (): void => setAnswered(true);
  return (
    <Banner
      icon="bell"
      title="Get reminders on this device"
      message="Hear when gear is due back or a load-out is near."
      actions={[
        {
          label: 'Turn on reminders',
          onPress: () => void notifier.registerDevice().then(close, close),
        },
      ]}
      onDismiss={close}
    />
  );
}
