import { limits } from '@gear-tracker/domain';

import {
  base64Of,
  photoQuality,
  type Photos,
  photoSide,
  type PhotoSource,
} from './photosContract';

async function chooseFiles(source: PhotoSource): Promise<File[]> {
  // Safari loses the choice made through an input that is not in the page.
  const input = document.body.appendChild(document.createElement('input'));
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}

async function downsized(file: File): Promise<string> {
  if (file.size > limits.photoBytes)
    throw new Error(
      `${file.name} is over the limit of ${limits.photoBytes / 2 ** 20} MB.`,
    );
  const picture = await createImageBitmap(file).catch(() => {
    throw new Error(
      `${file.name} is not a picture that this browser can read. Use a JPEG or PNG.`,
    );
  });
  const scale = Math.min(
    1,
    photoSide / Math.max(picture.width, picture.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.toDataURL('image/jpeg', photoQuality);
}

export const photos: Photos = {
  async pick(source, most, take) {
    const files = await chooseFiles(source);
    for (const file of files.slice(0, most)) await take(await downsized(file));
    if (files.length > most)
      throw new Error(
        `At most ${limits.photosPerRecord} photos. The rest were left out.`,
      );
  },

  async asUpload(dataUrl, send) {
    const bytes = Uint8Array.from(atob(base64Of(dataUrl)), character =>
      character.charCodeAt(0),
    );
    await send(new File([bytes], 'photo.jpg', { type: 'image/jpeg' }));
  },
};
