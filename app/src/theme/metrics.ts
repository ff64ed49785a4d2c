import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type Space = keyof typeof space;

export const radius = { card: 8, control: 10, dialog: 14, pill: 999 };

export const sizes = { target: 44, row: 50, readable: 760, wide: 900 };

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  largeTitle: face(fonts.bold, 32, 39, -0.7),
  title: face(fonts.bold, 22, 28, -0.4),
  headline: face(fonts.semibold, 16, 22, -0.2),
  body: face(fonts.regular, 16, 22, -0.2),
  subhead: face(fonts.regular, 14, 19, -0.1),
  label: face(fonts.semibold, 14, 19, -0.1),
  footnote: face(fonts.regular, 13, 18),
  caption: face(fonts.semibold, 12, 16),
};
export type TextVariant = keyof typeof typography;
