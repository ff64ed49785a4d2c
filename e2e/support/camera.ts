import type { Page } from '@playwright/test';

import { installCamera } from './cameraInPage';
import { writeBarcode } from './zxing';

type Format = 'QRCode' | 'DataMatrix' | 'Code128' | 'Code39';

/** A QR code's text, an item or kit (for its label), or a code of another format. */
export type Code =
  string | { qrPayload: string } | { text: string; format: Format };

export type CameraKind = 'working' | 'denied' | 'absent';

async function symbolOf(code) {
  const text = code.qrPayload ?? code.text ?? code;
  const format = code.format ?? 'QRCode';
  const { symbol, error } = await writeBarcode(text, { format });
  if (error) throw new Error(`${format} cannot hold "${text}": ${error}`);
  const isBars = format.startsWith('Code');
  return {
    width: symbol.width,
    height: isBars ? 1 : symbol.height,
    isBars,
    modules: [...symbol.data],
  };
}

/** Holds real codes before a page's camera, for the app's own decoder to read. */
export class Camera {
  constructor(private page: Page) {}

  static async attach(page: Page, kind: CameraKind) {
    await page.context().addInitScript(installCamera, kind);
    return new Camera(page);
  }

  /** They stay in view until the next `show`, `clear` or page load. */
  async show(codes: Code[]) {
    const symbols = await Promise.all(codes.map(symbolOf));
    await this.page.evaluate(
      shown => (window as any).testCamera.show(shown),
      symbols,
    );
  }

  clear() {
    return this.show([]);
  }

  /** Waits until the app has decoded this many more frames, as before checking that nothing happened. */
  async framesRead(count = 3) {
    const before = await this.page.evaluate('testCamera.framesTaken');
    await this.page.waitForFunction(
      ([from, more]) => (window as any).testCamera.framesTaken > from + more,
      [before as number, count],
    );
  }

  /** Whether the app is holding the camera open. */
  isOn() {
    return this.page.evaluate('testCamera.isOn()');
  }
}
