import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { darkTheme, lightTheme } from './themes';

/** Provides the theme that the appearance setting selects. */
export function AppThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { setSystemAppearance } = useServices();
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  useEffect(() => {
    setSystemAppearance(appearance);
  }, [appearance, setSystemAppearance]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
