import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from './metrics';
import { lightTheme, type Theme } from './palette';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Whether there is room for a sidebar. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}
