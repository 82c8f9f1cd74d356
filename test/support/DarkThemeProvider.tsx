import type { ReactNode } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme } from '../../theme/themes';

export function DarkThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>;
}
