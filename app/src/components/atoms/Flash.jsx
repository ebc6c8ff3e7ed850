import { memo, useImperativeHandle, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** A veil over its parent that shows for a moment each time `ref.current.play()` is called. */
export const Flash = memo(function Flash({ ref }) {
  const { colors } = useTheme();
  const [opacity] = useState(() => new Animated.Value(0));
  useImperativeHandle(ref, () => {
    const fade = (toValue, duration) =>
      Animated.timing(opacity, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });
    return { play: () => Animated.sequence([fade(0.5, 40), fade(0, 250)]).start() };
  }, [opacity]);
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.veil, { opacity, backgroundColor: colors.surface }]}
    />
  );
});

const styles = StyleSheet.create({ veil: { pointerEvents: 'none' } });
