// Every colour of the app. LOOK.md says where each is used.

export const BRAND = {
  navy: '#003F75',
  blue: '#2D6187',
  gold: '#C9980A',
  onNavy: '#FFFFFF',
  onGold: '#000000',
};

/** Tickets and receipts are black on white in either theme, so that any scanner reads them. */
export const PRINT = { ink: '#000000', paper: '#FFFFFF' };

const SOLID = {
  success: { solid: '#276F5A', onSolid: '#FFFFFF' },
  warning: { solid: '#FF9800', onSolid: '#000000' },
  danger: { solid: '#CD060E', onSolid: '#FFFFFF' },
  info: { solid: '#00ACC1', onSolid: '#000000' },
  neutral: { solid: '#56616C', onSolid: '#FFFFFF' },
  brand: { solid: BRAND.blue, onSolid: '#FFFFFF' },
};

/** Each tone as `{solid, onSolid, tint, ink}`. `ink` is for text and icons on the tint or on a surface. */
const tonesOf = (pairs) =>
  Object.fromEntries(
    Object.entries(pairs).map(([name, [tint, ink]]) => [name, { ...SOLID[name], tint, ink }]),
  );

export const LIGHT = {
  colors: {
    primary: BRAND.navy,
    onPrimary: '#FFFFFF',
    secondary: BRAND.blue,
    background: '#EEF1F5',
    surface: '#FFFFFF',
    onSurface: '#14191F',
    onSurfaceVariant: '#49535E',
    outline: '#76818C',
    outlineVariant: '#D3D9E0',
    error: '#B8050C',
    surfaceDisabled: '#DDE2E8',
    onSurfaceDisabled: '#49535E',
    backdrop: '#00000080',
  },
  tones: tonesOf({
    success: ['#E2F2E6', '#1F5C4A'],
    warning: ['#FFF0D9', '#7A4500'],
    danger: ['#FBE5E5', '#B8050C'],
    info: ['#DDF3F6', '#00616D'],
    neutral: ['#FFFFFF', '#49535E'],
    brand: ['#E0EBF5', BRAND.navy],
  }),
};

export const DARK = {
  colors: {
    primary: '#9CC9F5',
    onPrimary: '#00213F',
    secondary: '#9CC9F5',
    background: '#121212',
    surface: '#1F1F1F',
    onSurface: '#EEF1F5',
    onSurfaceVariant: '#B7C0CA',
    outline: '#858F9A',
    outlineVariant: '#3A4047',
    error: '#FF9A96',
    surfaceDisabled: '#33383E',
    onSurfaceDisabled: '#B7C0CA',
    backdrop: '#000000B3',
  },
  tones: tonesOf({
    success: ['#16302A', '#84D6A6'],
    warning: ['#3A2A10', '#FFC266'],
    danger: ['#3C1A1A', '#FF9A96'],
    info: ['#103036', '#6FD8E6'],
    neutral: ['#262A2E', '#B7C0CA'],
    brand: ['#16293B', '#9CC9F5'],
  }),
};
