import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import type { Settings } from '../domain/settings';
import { DARK_THEME, LIGHT_THEME } from './themes';

interface AppThemeProviderProps {
  setting: Settings['theme'];
  children: ReactNode;
}

export function AppThemeProvider({ setting, children }: AppThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = setting === 'system' ? systemScheme : setting;
  const theme = scheme === 'light' ? LIGHT_THEME : DARK_THEME;

  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
