import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Words } from './Words.jsx';

function looksOf({ colors, tones, brand }, kind) {
  return {
    primary: { fill: colors.primary, ink: colors.onPrimary },
    accent: { fill: brand.gold, ink: brand.onGold },
    outlined: { edge: colors.outline, ink: colors.primary },
    danger: { edge: tones.danger.ink, ink: tones.danger.ink },
    plain: { ink: colors.primary },
    disabled: { fill: colors.surfaceDisabled, ink: colors.onSurfaceDisabled },
  }[kind];
}

/** A button whose label wraps, where Paper's own would cut it short under large text. */
export function ActionButton({
  label,
  icon,
  kind = 'primary',
  large,
  busy,
  disabled,
  resting,
  style,
  ...props
}) {
  const { fill, edge = fill, ink } = looksOf(useTheme(), disabled ? 'disabled' : kind);
  return (
    <Tappable
      disabled={Boolean(disabled || busy || resting)}
      aria-busy={busy}
      style={[
        styles.button,
        large && styles.large,
        { backgroundColor: fill, borderColor: edge ?? 'transparent' },
        style,
      ]}
      {...props}
    >
      {busy ? <ActivityIndicator color={ink} /> : icon && <Icon name={icon} color={ink} size={18} />}
      <Words size={large ? 'title' : 'body'} bold centred color={ink} style={styles.label}>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
  },
  large: { minHeight: 60 },
  label: { flexShrink: 1 },
});
