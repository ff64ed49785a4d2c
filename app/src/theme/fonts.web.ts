import type { fonts as phoneFonts } from './fonts';

const otherScripts = 'system-ui, sans-serif';

export const fonts: typeof phoneFonts = {
  regular: `Inter-Regular, ${otherScripts}`,
  semibold: `Inter-SemiBold, ${otherScripts}`,
  bold: `Inter-Bold, ${otherScripts}`,
};
