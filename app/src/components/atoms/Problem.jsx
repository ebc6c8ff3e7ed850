import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Words } from './Words.jsx';

/** What is wrong with the field above. */
export function Problem({ text }) {
  const { colors } = useTheme();
  if (!text) return null;
  return (
    <Words role="alert" size="small" color={colors.error} style={styles.problem}>
      {text}
    </Words>
  );
}

const styles = StyleSheet.create({ problem: { paddingTop: 4 } });
