import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from './Icon.jsx';

export function BrandMark({ size = 88 }) {
  const { brand } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 4.5, backgroundColor: brand.navy };
  return (
    <View aria-hidden style={[styles.mark, shape]}>
      <Icon name="ticket" color={brand.gold} size={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});
