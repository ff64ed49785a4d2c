import { findChromium, quietFlags } from '../../scripts/lib/chromium.mjs';

export const phone = { width: 390, height: 844 };
export const desktop = { width: 1280, height: 800 };

export const launchOptions = {
  executablePath: findChromium(),
  args: [...quietFlags, '--mute-audio'],
};
