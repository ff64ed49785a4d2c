import sharp from 'sharp';

import { rasterisePdf } from './rasterisePdf';
import { readBarcodes } from './zxing';

const frame = { width: 1920, height: 1080 };
/** The side of the square that a phone held upright has in its frame guide. */
const inView = 440;

/** The printed square around each code, as if the labels had been peeled off the sheet. */
async function cutOutCodes(page) {
  const { data, width, height } = page;
  const codes = await readBarcodes(page, { maxNumberOfSymbols: 255 });
  if (codes.length === 0) throw new Error('The PDF shows no readable code.');
  const columns = Math.ceil(Math.sqrt(codes.length));
  const rows = Math.ceil(codes.length / columns);
  const cell = Math.floor(inView / columns);

  return Promise.all(
    codes.map(async ({ position: { topLeft, bottomRight } }, index) => {
      const size = bottomRight.x - topLeft.x;
      const margin = Math.min(Math.round(size / 8), topLeft.x, topLeft.y);
      const input = await sharp(data, { raw: { width, height, channels: 4 } })
        .extract({
          left: topLeft.x - margin,
          top: topLeft.y - margin,
          width: size + 2 * margin,
          height: size + 2 * margin,
        })
        .resize(cell, cell)
        .png()
        .toBuffer();
      const x = (index % columns) - columns / 2;
      const y = Math.floor(index / columns) - rows / 2;
      return {
        input,
        left: Math.round(frame.width / 2 + x * cell),
        top: Math.round(frame.height / 2 + y * cell),
      };
    }),
  );
}

/** A .y4m video of the codes on a PDF's first page, up to about nine, laid together before the lens. */
export async function videoOfPdf(bytes: Uint8Array) {
  const [page] = await rasterisePdf(bytes, 300);
  const brightness = await sharp({
    create: { ...frame, channels: 3, background: 'white' },
  })
    .composite(await cutOutCodes(page))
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
