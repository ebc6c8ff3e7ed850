import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Words } from '../atoms/Words.jsx';

/** Rows of `[label, value]`. A row that is false, or whose value is missing, is left out. */
export function DetailRows({ rows, color }) {
  return rows
    .filter((row) => row && (row[1] || row[1] === 0))
    .map(([label, value], index) => (
      <View key={index} style={styles.row}>
        <Words bold color={color} style={layout.shrink}>
          {label}
        </Words>
        <Words color={color} style={styles.value}>
          {value}
        </Words>
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
