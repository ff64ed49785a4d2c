import type { Theme as NavigationTheme } from '@react-navigation/native';

import { fonts } from './fonts';
import type { Theme } from './palette';

// Each weight is a family of its own; a second weight on top would be faked.
const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
const medium = { ...regular, fontFamily: fonts.semibold };
const heavy = { ...regular, fontFamily: fonts.bold };

export function navigationTheme({
  dark,
  colors,
  tones,
}: Theme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.tint,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.separator,
      notification: tones.danger.solid,
    },
    fonts: { regular, medium, bold: medium, heavy },
  };
}
