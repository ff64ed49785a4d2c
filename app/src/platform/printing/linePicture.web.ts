import { lineBox, type TextMark } from '@gear-tracker/domain';

/** Over 300 dots an inch for text up to 11 pt. */
const pixelsPerEm = 48;

const evenUp = (pixels: number): number => 2 * Math.ceil(pixels / 2);

export interface LinePicture {
  width: number;
  height: number;
  /** Sixteen greys, two pixels to a byte: quicker to compress than more would be. */
  greys: Uint8Array;
}

/** Draws lines with the browser's fonts, which know every script and how it joins. */
export function linePainter(): (mark: TextMark) => LinePicture {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw text for a PDF.');
  const height = (canvas.height = pixelsPerEm * lineBox.height);

  return ({ text, bold, size, width: room }) => {
    const most = evenUp((room / size) * pixelsPerEm);
    if (canvas.width < most) canvas.width = most;
    context.font = `${bold ? 700 : 400} ${pixelsPerEm}px Helvetica, Arial, sans-serif`;
    const natural = evenUp(context.measureText(text).width);
    const width = Math.max(2, Math.min(most, natural));
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.fillStyle = 'black';
    context.fillText(text, 0, pixelsPerEm * lineBox.baseline, width);

    const { data } = context.getImageData(0, 0, width, height);
    const greyAt = (pixel: number): number => (data[pixel * 4 + 1] ?? 0) >> 4;
    const greys = new Uint8Array((width * height) / 2);
    for (let pair = 0; pair < greys.length; pair++)
      greys[pair] = (greyAt(2 * pair) << 4) | greyAt(2 * pair + 1);
    return { width, height, greys };
  };
}
