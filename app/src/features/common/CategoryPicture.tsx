import { memo, type ReactElement } from 'react';

import { familyOf, type GearFamily } from '@gear-tracker/domain';

import { type Hue, IconBadge, type IconName } from '@app/components';

const pictures: Record<GearFamily | 'other', { name: IconName; hue: Hue }> = {
  camera: { name: 'video', hue: 'blue' },
  lens: { name: 'camera-iris', hue: 'indigo' },
  light: { name: 'spotlight-beam', hue: 'orange' },
  sound: { name: 'microphone', hue: 'pink' },
  grip: { name: 'toolbox', hue: 'brown' },
  monitor: { name: 'monitor', hue: 'teal' },
  power: { name: 'battery', hue: 'green' },
  media: { name: 'memory', hue: 'purple' },
  cable: { name: 'cable-data', hue: 'gray' },
  drone: { name: 'quadcopter', hue: 'blue' },
  comms: { name: 'radio-handheld', hue: 'purple' },
  other: { name: 'package-variant-closed', hue: 'gray' },
};

/** Stands for gear that has no photo. */
export const CategoryPicture = memo(function CategoryPicture({
  category,
  size,
}: {
  category: string | null | undefined;
  size?: number;
}): ReactElement {
  return (
    <IconBadge {...pictures[familyOf(category ?? '') ?? 'other']} size={size} />
  );
});
