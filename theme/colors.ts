const lightColors = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EBE0',
  border: '#E8E0D5',
  text: '#211814',
  textMuted: '#6B5F57',
  primary: '#B34D22',
  primarySubtle: '#FCEBE0',
  onPrimary: '#FFFFFF',
  success: '#41663A',
  successSubtle: '#E7F0E0',
  warning: '#855A00',
  warningSubtle: '#FDEFC8',
  danger: '#AE2F2F',
  dangerSubtle: '#FCE4E1',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#181310',
  surface: '#251E1A',
  surfaceMuted: '#312822',
  border: '#3A302A',
  text: '#F7F0E8',
  textMuted: '#B9ACA1',
  primary: '#F08F5F',
  primarySubtle: '#40271B',
  onPrimary: '#211814',
  success: '#A5CB97',
  successSubtle: '#24301F',
  warning: '#F2C660',
  warningSubtle: '#3B2F12',
  danger: '#F49A92',
  dangerSubtle: '#42201D',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Returns the Tailwind colour name of `token`: `textMuted` becomes `text-muted`. */
export function toColorName(token: string): string {
  return token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
