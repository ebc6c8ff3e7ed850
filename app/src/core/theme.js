import { DefaultTheme } from 'react-native-paper';
import { BRAND, DARK, LIGHT } from './palette.js';

export const RADIUS = 10;
export const GAP = 12;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
export const TEXT_SIZES = { small: 14, body: 16, title: 18, heading: 22, display: 32 };
export const FONT = DefaultTheme.fonts.default.fontFamily;

/** Our colours laid over Paper's light or dark theme. */
export function themeOver(base) {
  const { colors, tones } = base.dark ? DARK : LIGHT;
  return { ...base, roundness: 8, colors: { ...base.colors, ...colors }, brand: BRAND, tones };
}

/** The same colours under React Navigation's names. */
export function navigationTheme(base, { dark, colors }) {
  const { primary, background, surface: card, onSurface: text, outlineVariant: border } = colors;
  return { ...base, dark, colors: { ...base.colors, primary, background, card, text, border } };
}
