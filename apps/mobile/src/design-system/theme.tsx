import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, use, useEffect } from 'react';
import { useColorScheme as useSystemColorScheme, View } from 'react-native';

import { useIntegrations } from '@/integrations';

import { type ColorScheme, type Palette, PALETTES } from './tokens/palette';

const ColorSchemeContext = createContext<ColorScheme>('light');

const THEME_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

export function useColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** For props that take a colour value. Views use the classes of the same names, such as `bg-surface`. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme()];
}

export function ThemeRoot({
  preference,
  children,
}: PropsWithChildren<{ preference: ColorScheme | 'auto' }>): ReactElement {
  const { system } = useIntegrations();
  const systemColorScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'auto' ? systemColorScheme : preference;

  useEffect(() => {
    system.setAppearance(preference, PALETTES[colorScheme].canvas);
  }, [system, preference, colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <ThemeVariables>{children}</ThemeVariables>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}

/** Defines the colour variables. The content of a `Modal` is a separate view tree and needs its own. */
export function ThemeVariables({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={THEME_VARIABLES[useColorScheme()]}>
      {children}
    </View>
  );
}
