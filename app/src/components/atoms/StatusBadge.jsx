import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Words } from './Words.jsx';

export const StatusBadge = memo(function StatusBadge({ tone, label, style }) {
  const { solid, onSolid } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: solid }, style]}>
      <Words size="small" bold centred color={onSolid}>
        {label}
      </Words>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { borderRadius: 12, paddingHorizontal: 8, paddingVertical: 2, flexShrink: 1 },
});
