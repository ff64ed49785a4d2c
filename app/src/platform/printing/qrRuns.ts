import { create } from 'qrcode';

/** The blank modules that a reader needs on each side. */
const quietZone = 4;

export interface QrRuns {
  /** Modules along one side, with the quiet zone. */
  side: number;
  /** Each unbroken stretch of dark modules in a row. */
  runs: { x: number; y: number; length: number }[];
}

/** The smallest code that holds the payload and survives a scuff. */
export function qrRuns(payload: string): QrRuns {
  const { modules } = create(payload, { errorCorrectionLevel: 'M' });
  const runs: QrRuns['runs'] = [];
  for (let row = 0; row < modules.size; row++) {
    let length = 0;
    for (let column = 0; column <= modules.size; column++) {
      if (column < modules.size && modules.get(row, column)) length++;
      else if (length > 0) {
        const x = quietZone + column - length;
        runs.push({ x, y: quietZone + row, length });
        length = 0;
      }
    }
  }
  return { side: modules.size + 2 * quietZone, runs };
}
