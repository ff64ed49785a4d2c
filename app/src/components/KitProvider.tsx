import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { darkTheme, lightTheme, type Theme, ThemeContext } from '@app/theme';

import { layout } from './basics/layout';
import { GestureRoot } from './deferred';
import { DialogsProvider } from './dialogs/DialogsProvider';

function paperTheme({ dark, colors }: Theme): typeof MD3LightTheme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.tint,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.separator,
    },
  };
}

export function KitProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <GestureRoot style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <ThemeProvider theme={paper}>
            <StatusBar
              barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            <DialogsProvider>{children}</DialogsProvider>
          </ThemeProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
