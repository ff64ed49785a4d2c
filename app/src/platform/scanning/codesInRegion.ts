import { Platform } from 'react-native';
import type { Code, Orientation } from 'react-native-vision-camera';

import type { Region } from '../contracts';
import {
  areaInFrame,
  centreOf,
  contains,
  type Point,
  type Size,
} from './geometry';

export interface Preview {
  size: Size;
  orientation: Orientation;
}

/** iOS measures on the sensor, which lies on its side when the phone is upright. */
function turnUpright({ x, y }: Point, sensor: Size, to: Orientation): Point {
  switch (to) {
    case 'portrait':
      return { x: sensor.height - y, y: x };
    case 'portrait-upside-down':
      return { x: y, y: sensor.width - x };
    case 'landscape-left':
      return { x, y };
    case 'landscape-right':
      return { x: sensor.width - x, y: sensor.height - y };
  }
}

/** Both systems give the sensor's own size. Android's positions are upright already. */
export function codesInRegion(
  codes: Code[],
  sensor: Size,
  preview: Preview,
  region: Region,
): string[] {
  const upright = preview.orientation.startsWith('portrait')
    ? { width: sensor.height, height: sensor.width }
    : sensor;
  const area = areaInFrame(region, preview.size, upright);

  const values = codes.flatMap(({ value, frame }) => {
    if (!value || !frame) return [];
    const centre =
      Platform.OS === 'ios'
        ? turnUpright(centreOf(frame), sensor, preview.orientation)
        : centreOf(frame);
    return contains(area, centre) ? [value] : [];
  });
  return [...new Set(values)];
}
