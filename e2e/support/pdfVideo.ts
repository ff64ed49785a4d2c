import sharp from 'sharp';

import { rasterisePdf } from './rasterisePdf';

const frame = { width: 1920, height: 1080 };
/** What a phone held upright shows of that frame, less a margin. */
const inView = { width: 400, height: 400 };

/**
 * A .y4m video of one page of a PDF, as a camera would see it when aimed at what is printed.
 * `area` picks a part of the page, in fractions of its size; a full sheet is too small to read.
 */
export async function videoOfPdf(bytes, { page = 0, area }: any = {}) {
  const { data, width, height } = (await rasterisePdf(bytes, 300))[page];
  let paper = sharp(data, { raw: { width, height, channels: 4 } });
  if (area) {
    paper = paper.extract({
      left: Math.floor(area.left * width),
      top: Math.floor(area.top * height),
      width: Math.floor(area.width * width),
      height: Math.floor(area.height * height),
    });
  }
  const print = await sharp(await paper.png().toBuffer())
    .trim()
    .resize({ ...inView, fit: 'inside' })
    .toBuffer();
  const brightness = await sharp({
    create: { ...frame, channels: 3, background: 'white' },
  })
    .composite([{ input: print }])
    .extractChannel('green')
    .raw()
    .toBuffer();
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${frame.width} H${frame.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    brightness,
    Buffer.alloc(brightness.length / 2, 128),
  ]);
}
