import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { layout } from '../../styles/layout.js';
import { AboveKeyboard } from '../atoms/AboveKeyboard.jsx';
import { Words } from '../atoms/Words.jsx';

/** A sheet that rises over the screen, and stays above the keyboard. `onDismiss` is the phone's back button too. */
export function Sheet({ title, onDismiss, children }) {
  const { colors } = useTheme();
  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} style={styles.modal} contentContainerStyle={styles.holder}>
        <AboveKeyboard style={styles.keyboard}>
          <View role="dialog" aria-label={title} style={[styles.sheet, { backgroundColor: colors.surface }]}>
            <ScrollView
              contentContainerStyle={[layout.column, styles.content]}
              keyboardShouldPersistTaps="handled"
            >
              <Words role="heading" size="heading" color={colors.primary}>
                {title}
              </Words>
              {children}
            </ScrollView>
          </View>
        </AboveKeyboard>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end' },
  holder: { flex: 1, pointerEvents: 'box-none' },
  keyboard: { justifyContent: 'flex-end', paddingTop: 24 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  content: { padding: 16 },
});
