import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TARGET } from '../../core/theme.js';
import { onStrayKey } from '../../services/device/strayKeys';
import { layout } from '../../styles/layout.js';
import { IconAction } from '../atoms/IconAction.jsx';

/**
 * A field for a typed code. While `listening` it holds the focus with no keyboard on screen, for a hardware scanner.
 * It is uncontrolled, as a scanner types faster than a controlled field can follow.
 */
export function CodeEntry({ listening, onCode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const input = useRef(null);
  const text = useRef('');
  const [typing, setTyping] = useState(false);
  const holding = useRef(false);
  const [losses, setLosses] = useState(0);

  // A field takes up a change of showSoftInputOnFocus only when it is focused anew.
  useEffect(() => {
    holding.current = false;
    input.current.blur();
    const timer = listening && setTimeout(() => input.current?.focus(), 50);
    return () => clearTimeout(timer);
  }, [listening, typing, losses]);

  // A tap elsewhere takes the focus. A browser gets it back with the next character, so that Tab can leave the field.
  useEffect(() => (listening ? onStrayKey(() => input.current.focus()) : undefined), [listening]);
  function regainFocus() {
    if (Platform.OS === 'web' || !holding.current) return;
    setTyping(false);
    setLosses(losses + 1);
  }

  function submit(code) {
    input.current.clear();
    text.current = '';
    setTyping(false);
    if (code.trim()) onCode(code);
    input.current.focus();
  }

  return (
    <View style={layout.row}>
      <TextInput
        ref={input}
        aria-label={t('check.code')}
        placeholder={t('check.type')}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        submitBehavior="submit"
        blurOnSubmit={false}
        showSoftInputOnFocus={typing}
        onFocus={() => (holding.current = true)}
        onBlur={regainFocus}
        onTouchEnd={() => setTyping(true)}
        onChangeText={(typed) => (text.current = typed)}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        style={[
          styles.input,
          { color: colors.onSurface, borderColor: colors.outline, backgroundColor: colors.surface },
        ]}
      />
      <IconAction
        icon="check"
        label={t('check.submit')}
        color={colors.onPrimary}
        onPress={() => submit(text.current)}
        style={{ backgroundColor: colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 12,
    fontSize: 16,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
