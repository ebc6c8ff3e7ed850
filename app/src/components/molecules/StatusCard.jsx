import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { STATUS_TONES } from '../../styles/statusTones.js';
import { StatusBadge } from '../atoms/StatusBadge.jsx';
import { Tappable } from '../atoms/Tappable.jsx';
import { Words } from '../atoms/Words.jsx';

/** A list's row, tinted by its status: title and `lines` at the left, badge and `aside` at the right, then any buttons. */
export function StatusCard({ status, title, lines = [], aside, children, ...press }) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status] ?? 'neutral';
  const { tint, solid } = useTheme().tones[tone];
  const Body = press.onPress ? Tappable : View;
  return (
    <View style={[styles.card, { backgroundColor: tint, borderLeftColor: solid }]}>
      <Body style={styles.body} {...press}>
        <View style={styles.main}>
          <Words size="title">{title}</Words>
          {lines.filter(Boolean).map((line, index) => (
            <Words key={index} size="small" muted>
              {line}
            </Words>
          ))}
        </View>
        <View style={styles.side}>
          {status ? <StatusBadge tone={tone} label={t(`status.${status}`)} /> : null}
          {aside ? (
            <Words size="small" muted>
              {aside}
            </Words>
          ) : null}
        </View>
      </Body>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, borderLeftWidth: 8 },
  body: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8, padding: 10 },
  main: { ...layout.wordy, gap: 2 },
  side: { alignItems: 'flex-end', justifyContent: 'space-between', gap: 4, maxWidth: '100%' },
  footer: { gap: 8, paddingHorizontal: 10, paddingBottom: 10 },
});
