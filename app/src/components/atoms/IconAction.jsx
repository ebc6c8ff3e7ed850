import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';

/** A button that shows only an icon. `label` is its name for a screen reader. */
export function IconAction({ icon, label, color, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={props.disabled ? colors.outline : (color ?? colors.primary)} size={22} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
