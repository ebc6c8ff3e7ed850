import { useMemo } from 'react';
import { PaperProvider, ThemeProvider, useTheme } from 'react-native-paper';
import { themeOver } from '../../core/theme.js';
import { Icon } from './Icon.jsx';

// Paper's controls draw our icons, by our names.
const SETTINGS = { icon: ({ name, color, size }) => <Icon name={name} color={color} size={size * 0.85} /> };

function HouseColours({ children }) {
  const base = useTheme();
  return <ThemeProvider theme={useMemo(() => themeOver(base), [base])}>{children}</ThemeProvider>;
}

/** Paper in our colours. Given no theme of ours, its provider follows the phone's dark mode and reduced motion. */
export function HouseLook({ children }) {
  return (
    <PaperProvider settings={SETTINGS}>
      <HouseColours>{children}</HouseColours>
    </PaperProvider>
  );
}
