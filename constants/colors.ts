import type { Colour } from '@/services/api/schema.gen';

export const lightColors = {
  background: '#F7F0E1',
  surface: '#F0E6D2',
  inputBackground: '#E8DCC3',
  separator: '#DDD0B7',
  headerBackground: '#3A2217',
  headerText: '#FFF8EA',
  headerTextSecondary: '#DCCBB0',
  headerAccent: '#E0B15A',
  text: '#261C15',
  textSecondary: '#69594A',
  primary: '#6B2F1A',
  onPrimary: '#FFF8EA',
  /** For graphics only: its contrast is too low for text. */
  accent: '#C9962E',
  accentText: '#7A5510',
  danger: '#A3302A',
  success: '#2C6240',
  snackbarBackground: '#3A2217',
  scrim: '#17110D99',
  photoBackground: '#000000',
};

export type ThemeColors = typeof lightColors;

export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: '#17110D',
  surface: '#241B15',
  inputBackground: '#31261E',
  separator: '#3D3027',
  headerBackground: '#24160F',
  headerText: '#FFF8EA',
  headerTextSecondary: '#DCCBB0',
  headerAccent: '#E0B15A',
  text: '#F3E9D6',
  textSecondary: '#B5A48F',
  primary: '#E0B15A',
  onPrimary: '#261C15',
  accent: '#C9962E',
  accentText: '#E0B15A',
  danger: '#F08A80',
  success: '#86C79A',
  snackbarBackground: '#46342A',
  scrim: '#000000B3',
  photoBackground: '#000000',
};

/** The backdrop of illustrations and what is drawn on it. The same in both themes. */
export const cedarColors = {
  light: '#F2E5C8',
  dark: '#DFCAA0',
  text: '#4F4135',
};

export const wrapperColors: Record<Colour, string> = {
  claro: '#B98A52',
  'colorado-claro': '#9C6535',
  colorado: '#83482A',
  'colorado-maduro': '#653720',
  maduro: '#47281A',
  oscuro: '#2C1B14',
};

export const illustrationColors = {
  bands: ['#8E1F1F', '#33201A', '#1F4636', '#1F3350', '#A8501E', '#5C1F3A', '#1F4F55', '#E9DFC6'],
  gold: '#DDB65A',
  ash: '#BDBAB4',
  ashLine: '#77736D',
  ember: '#E8722A',
  char: '#1C120D',
};
