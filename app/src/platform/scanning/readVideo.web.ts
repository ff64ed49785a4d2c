import type { Region } from '../contracts';
import type { DecodeReply, DecodeRequest } from './decoder.worker';
import { areaInFrame } from './geometry';

/** Decoded around the region, so that a label lying across its edge is whole. */
const MARGIN = 0.15;
/** Leaves the processor idle for part of each second, which spares the battery. */
const REST_MS = 40;

/** Kept between visits to the scanner, so that the decoder is compiled once. */
let idleWorker: Worker | undefined;

function decode(worker: Worker, request: DecodeRequest): Promise<DecodeReply> {
  return new Promise(resolve => {
    worker.onmessage = event => resolve(event.data);
    worker.onerror = () => resolve(null);
    worker.postMessage(request, [request.picture]);
  });
}

async function capture(
  video: HTMLVideoElement,
  region: Region,
): Promise<DecodeRequest> {
  const frame = { width: video.videoWidth, height: video.videoHeight };
  const view = { width: video.clientWidth, height: video.clientHeight };
  const area = areaInFrame(region, view, frame);
  const margin = MARGIN * Math.max(area.width, area.height);
  const left = Math.max(0, area.x - margin);
  const top = Math.max(0, area.y - margin);
  const right = Math.min(frame.width, area.x + area.width + margin);
  const bottom = Math.min(frame.height, area.y + area.height + margin);
  return {
    picture: await createImageBitmap(
      video,
      left,
      top,
      right - left,
      bottom - top,
    ),
    wanted: { ...area, x: area.x - left, y: area.y - top },
  };
}

/** Decodes one frame at a time until stopped. Rejects when the decoder cannot run. */
export async function readVideo(
  video: HTMLVideoElement,
  region: () => Region,
  onCodes: (codes: string[]) => void,
  stop: AbortSignal,
): Promise<void> {
  const worker =
    idleWorker ??
    new Worker(new URL('./decoder.worker.ts', import.meta.url), {
      type: 'module',
    });
  idleWorker = undefined;

  while (!stop.aborted) {
    // A video with no picture yet, or no size on the page, has nothing to capture.
    const request = await capture(video, region()).catch(() => null);
    const codes = request ? await decode(worker, request) : [];
    if (!codes) {
      worker.terminate();
      throw new Error('The code reader could not run.');
    }
    if (codes.length > 0 && !stop.aborted) onCodes([...new Set(codes)]);
    await new Promise(resolve => setTimeout(resolve, REST_MS));
  }

  if (idleWorker) worker.terminate();
  else idleWorker = worker;
}
