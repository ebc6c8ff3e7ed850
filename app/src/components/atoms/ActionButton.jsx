import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Words } from './Words.jsx';

const ONE_LINE = { numberOfLines: 1, ellipsizeMode: 'middle', maxFontSizeMultiplier: 1.2 };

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

/** A button whose label wraps, where Paper's own would cut it short under large text. `detail` is a second line. */
export function ActionButton({
  label,
  detail,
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
  const words = (
    <Words size={large ? 'title' : 'body'} bold centred color={ink} style={styles.label}>
      {label}
    </Words>
  );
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
      {detail ? (
        <View style={styles.label}>
          {words}
          <Words aria-hidden testID="button-detail" size="small" centred color={ink} {...ONE_LINE}>
            {detail}
          </Words>
        </View>
      ) : (
        words
      )}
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
