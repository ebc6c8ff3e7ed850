// Paper's Babel plugin does not know these two, and its index would load every one of its components.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { BRAND, DARK, LIGHT } from './palette.js';

export const RADIUS = 10;
export const GAP = 12;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
export const FONT = MD3LightTheme.fonts.default.fontFamily;

const themeOf = (base, { colors, tones }) => ({
  ...base,
  roundness: 8,
  colors: { ...base.colors, ...colors },
  brand: BRAND,
  tones,
});

export const lightTheme = themeOf(MD3LightTheme, LIGHT);
export const darkTheme = themeOf(MD3DarkTheme, DARK);

/** The same colours under React Navigation's names. */
export function navigationTheme(base, { dark, colors }) {
  const { primary, background, surface: card, onSurface: text, outlineVariant: border } = colors;
  return { ...base, dark, colors: { ...base.colors, primary, background, card, text, border } };
}
