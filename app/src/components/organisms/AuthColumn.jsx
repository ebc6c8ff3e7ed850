import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { layout } from '../../styles/layout.js';
import { AboveKeyboard } from '../atoms/AboveKeyboard.jsx';
import { BrandMark } from '../atoms/BrandMark.jsx';
import { Words } from '../atoms/Words.jsx';

/** The one centred column of the screens before the workspaces. */
export function AuthColumn({ title, text, children }) {
  const { colors } = useTheme();
  return (
    <AboveKeyboard style={{ backgroundColor: colors.surface }}>
      <ScrollView contentContainerStyle={[layout.column, styles.column]} keyboardShouldPersistTaps="handled">
        <BrandMark />
        <Words role="heading" size="heading" centred color={colors.primary}>
          {title}
        </Words>
        {text ? (
          <Words muted centred>
            {text}
          </Words>
        ) : null}
        {children}
      </ScrollView>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'center', maxWidth: 400, padding: 24 },
});
