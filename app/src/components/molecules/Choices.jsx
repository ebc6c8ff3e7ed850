import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Tappable } from '../atoms/Tappable.jsx';
import { Words } from '../atoms/Words.jsx';

/** One choice among a few, each `{value, label}`, all in view. */
export function Choices({ label, options, value, onChange, disabled, style }) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const fill = chosen ? colors.primary : colors.surface;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.choice, { backgroundColor: fill, borderColor: chosen ? fill : colors.outline }]}
          >
            <Words bold={chosen} centred color={chosen ? colors.onPrimary : colors.onSurface}>
              {option.label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6, borderWidth: 1 },
});
