import { Pressable, StyleSheet } from 'react-native';

/** A view that calls `onPress`, and is dimmed while pressed. */
export function Press({ style, ...props }) {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
