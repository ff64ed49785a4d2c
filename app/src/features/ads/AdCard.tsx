import { useLinkTo } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Linking } from 'react-native';

import { type Ad, HOUR } from '@gear-tracker/domain';

import { Badge, Row, Section } from '@app/components';
import {
  type Remembered,
  type Replica,
  useNow,
  useRemembered,
  useReplica,
} from '@app/store';

const storedAds: Remembered<Ad[]> = { name: 'ads', initial: [] };
const asked = new WeakSet<Replica>();

/** A house card for the foot of a list screen. Nothing about who saw or tapped it is sent anywhere. */
export function AdCard(): ReactElement | null {
  const replica = useReplica();
  const linkTo = useLinkTo();
  const [ads, setAds] = useRemembered(storedAds);
  const ad = ads[Math.floor(useNow() / HOUR) % ads.length];

  useEffect(() => {
    if (asked.has(replica)) return;
    asked.add(replica);
    replica.call<{ data: Ad[] }>({ url: '/ads' }).then(
      ({ data }) => setAds(data),
      () => asked.delete(replica),
    );
  }, [replica, setAds]);

  if (!ad) return null;
  const { title, text, link } = ad;
  return (
    <Section>
      <Row
        title={title}
        subtitle={text}
        trailing={<Badge label="Ad" tone="neutral" />}
        onPress={
          link
            ? () =>
                link.startsWith('/') ? linkTo(link) : void Linking.openURL(link)
            : undefined
        }
      />
    </Section>
  );
}
