import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Words } from '../atoms/Words.jsx';

const ICONS = { success: 'valid', warning: 'alert', danger: 'alert' };

/** A tinted box that tells of an error or a state, with any buttons for it as children. */
export function Notice({ tone = 'danger', title, text, style, children }) {
  const { tint, ink } = useTheme().tones[tone];
  return (
    <View role="alert" style={[styles.box, { backgroundColor: tint, borderColor: ink }, style]}>
      <View style={layout.row}>
        <Icon name={ICONS[tone] ?? 'info'} color={ink} />
        <View style={layout.fill}>
          {title ? <Words bold>{title}</Words> : null}
          {text ? <Words size={title ? 'small' : 'body'}>{text}</Words> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ box: { borderRadius: RADIUS, borderWidth: 1, padding: 10, gap: 8 } });
