import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
} from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import { type Area, contains } from './geometry';

export interface DecodeRequest {
  picture: ImageBitmap;
  /** The part of the picture in which a code's centre must lie. */
  wanted: Area;
}

/** Null when the decoder cannot run. */
export type DecodeReply = string[] | null;

const BARS: ReaderOptions['formats'] = ['Code128', 'Code39'];
const ALL: ReaderOptions['formats'] = ['QRCode', 'DataMatrix', ...BARS];

/** Bars are read along rows and columns only, so each frame is also tried at one of these turns. */
const TURNS = [15, -15, 30, -30, 45].map(degrees => (degrees * Math.PI) / 180);
let turnIndex = 0;

// The library's default is to fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true })!;

async function read(
  { picture, wanted }: DecodeRequest,
  formats: ReaderOptions['formats'],
  turn: number,
): Promise<string[]> {
  const { width, height } = picture;
  const [cos, sin] = [Math.cos(turn), Math.abs(Math.sin(turn))];
  canvas.width = width * cos + height * sin;
  canvas.height = width * sin + height * cos;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(turn);
  context.translate(-width / 2, -height / 2);
  context.drawImage(picture, 0, 0);

  const toPicture = context.getTransform().inverse();
  const found = await readBarcodes(
    context.getImageData(0, 0, canvas.width, canvas.height),
    { formats, maxNumberOfSymbols: 255, textMode: 'Plain' },
  );
  return found
    .filter(({ position: { topLeft, bottomRight } }) =>
      contains(
        wanted,
        toPicture.transformPoint({
          x: (topLeft.x + bottomRight.x) / 2,
          y: (topLeft.y + bottomRight.y) / 2,
        }),
      ),
    )
    .map(code => code.text);
}

async function decode(request: DecodeRequest): Promise<string[]> {
  const upright = await read(request, ALL, 0);
  const turned = await read(request, BARS, TURNS[turnIndex]!);
  const gained = turned.filter(text => !upright.includes(text));
  // A turn that pays is kept, so that a tilted label is seen in every frame.
  if (gained.length === 0) turnIndex = (turnIndex + 1) % TURNS.length;
  return [...upright, ...gained];
}

self.onmessage = async ({ data }: MessageEvent<DecodeRequest>) => {
  const reply: DecodeReply = await decode(data).catch(() => null);
  data.picture.close();
  self.postMessage(reply);
};
