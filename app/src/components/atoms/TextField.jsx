import { View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { Problem } from './Problem.jsx';

/** An outlined field with its label, and its error beneath. */
export function TextField({ label, error, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        style={{ backgroundColor: colors.surface }}
        {...props}
      />
      <Problem text={error} />
    </View>
  );
}
