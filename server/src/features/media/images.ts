import { type Refusal, refuse } from '@gear-tracker/domain';

export const photoSizes = ['full', 'thumb'] as const;
export type PhotoSize = (typeof photoSizes)[number];
export type Renditions = Record<PhotoSize, Buffer>;

const fullSide = 2048;
const thumbSide = 256;
const mostPixels = 120_000_000;

/** Drawings such as SVG are left out: they are programs for a renderer, not photos. */
const readers = ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
  format => `VipsForeignLoad${format}Buffer`,
);

const notAPhoto = (): Refusal =>
  refuse.invalid(
    'file',
    'This file is not a photo that can be read. Use JPEG, PNG, WebP or GIF.',
  );

/** Upright JPEGs without the original's metadata, its location included. */
export async function renderPhoto(original: Buffer): Promise<Renditions> {
  // Loaded on first use, since it would slow every start of the server.
  const { default: sharp } = await import('sharp');
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: readers });

  const open = async (): Promise<{ width: number; height: number }> =>
    sharp(original, { limitInputPixels: false }).metadata();
  const { width, height } = await open().catch(() => {
    throw notAPhoto();
  });
  if (width * height > mostPixels)
    throw refuse.tooLarge(
      `This photo is over the limit of ${mostPixels / 1e6} megapixels.`,
    );

  const full = await sharp(original, { autoOrient: true, failOn: 'error' })
    .resize(fullSide, fullSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => {
      throw notAPhoto();
    });
  const thumb = await sharp(full)
    .resize(thumbSide, thumbSide)
    .jpeg({ quality: 75 })
    .toBuffer();
  return { full, thumb };
}
