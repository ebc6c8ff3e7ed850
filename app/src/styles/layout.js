import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { GAP } from '../core/theme.js';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  /** The column of a screen, which stays readable on a tablet. */
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', padding: GAP, gap: GAP },
  stack: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  /** The text of a row that wraps. What stands beside it moves beneath before its words would break. */
  wordy: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * PixelRatio.getFontScale() },
  /** Fills its parent. A browser lays out a change inside it without going through all that is around it. */
  apart: Platform.OS === 'web' ? { position: 'absolute', inset: 0, contain: 'strict' } : { flex: 1 },
  /** Out of sight and reach. A browser keeps it laid out, and so shows it sooner. */
  hidden: Platform.OS === 'web' ? { visibility: 'hidden' } : { display: 'none' },
});
