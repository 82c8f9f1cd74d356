const darkColors = {
  background: '#08090A',
  surface: '#16191B',
  surfaceRaised: '#23282B',
  border: '#30373B',
  /** Waveforms and marks that are muted or not yet played. */
  inactive: '#4A5459',
  textPrimary: '#F3F6F7',
  textSecondary: '#97A3A8',
  accent: '#6FCFD2',
  accentSurface: '#172728',
  onAccent: '#04282A',
  warning: '#E9B949',
  warningSurface: '#272112',
  error: '#FF7A70',
  errorSurface: '#2D1A19',
  thumb: '#FFFFFF',
  backdrop: '#00000099',
  vocals: '#FF7FA8',
  drums: '#FF9F5A',
  bass: '#A78BFA',
  guitar: '#7BD88F',
  piano: '#6CB2FF',
  other: '#C9B99B',
};

export type ColorName = keyof typeof darkColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F3F5F5',
    surface: '#FFFFFF',
    surfaceRaised: '#E6EBEC',
    border: '#D2D9DB',
    inactive: '#B4BEC1',
    textPrimary: '#101517',
    textSecondary: '#566368',
    accent: '#1B7377',
    accentSurface: '#E0EEEE',
    onAccent: '#FFFFFF',
    warning: '#8A6200',
    warningSurface: '#F8EFD8',
    error: '#B3261E',
    errorSurface: '#F9E4E2',
    thumb: '#FFFFFF',
    backdrop: '#10151766',
    vocals: '#C2255C',
    drums: '#B4530A',
    bass: '#6741D9',
    guitar: '#237A37',
    piano: '#1864AB',
    other: '#75643F',
  },
};
