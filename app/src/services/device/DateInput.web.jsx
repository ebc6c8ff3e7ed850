import { useTheme } from 'react-native-paper';

/** The browser's picker for "2027-06-01" or, `withTime`, "2027-06-01T09:30". */
export function DateInput({ label, value, withTime, onChange }) {
  const { colors, dark } = useTheme();
  return (
    <input
      aria-label={label}
      type={withTime ? 'datetime-local' : 'date'}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        padding: '0 12px',
        border: `1px solid ${colors.outline}`,
        borderRadius: 8,
        background: colors.surface,
        color: colors.onSurface,
        colorScheme: dark ? 'dark' : 'light',
        font: '16px Roboto, system-ui, sans-serif',
      }}
    />
  );
}
