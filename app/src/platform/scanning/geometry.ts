import type { Region } from '../contracts';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** In the pixels of a camera frame. */
export type Area = Point & Size;

/** Where a region of the view lies in the frame, which is cropped evenly to cover the view. */
export function areaInFrame(region: Region, view: Size, frame: Size): Area {
  const scale = Math.min(frame.width / view.width, frame.height / view.height);
  const shown = { width: view.width * scale, height: view.height * scale };
  return {
    x: (frame.width - shown.width) / 2 + region.left * shown.width,
    y: (frame.height - shown.height) / 2 + region.top * shown.height,
    width: region.width * shown.width,
    height: region.height * shown.height,
  };
}

export function contains(area: Area, { x, y }: Point): boolean {
  return (
    x >= area.x &&
    x <= area.x + area.width &&
    y >= area.y &&
    y <= area.y + area.height
  );
}

export function centreOf(area: Area): Point {
  return { x: area.x + area.width / 2, y: area.y + area.height / 2 };
}
