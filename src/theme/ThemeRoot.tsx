import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type ColorScheme } from './palette';
import { ColorSchemeContext } from './usePalette';

interface ThemeRootProps {
  theme: ColorScheme | 'system';
  children: ReactNode;
}

/** Applies `theme` to the components, the navigators, the system bars and the root view. */
export function ThemeRoot({ theme, children }: ThemeRootProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const colorScheme = isDark ? 'dark' : 'light';
  const barContentStyle = isDark ? 'light' : 'dark';
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  const background = PALETTES[colorScheme].page;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <StatusBar style={barContentStyle} />
        <NavigationBar style={barContentStyle} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
