import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { explain } from '../../core/i18n.js';
import { GAP } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';
import { STATUS_TONES, verdictName } from '../../styles/statusTones.js';
import { Flash } from '../atoms/Flash.jsx';
import { Icon } from '../atoms/Icon.jsx';
import { StatusBadge } from '../atoms/StatusBadge.jsx';
import { Words } from '../atoms/Words.jsx';

// After this the panel pales, so that an old Valid is not taken for the next passenger's.
const FRESH_MS = 6000;

function linesOf(name, { ticket, at }, format, t) {
  if (name === 'unknown' || name === 'unverified') return [t(`check.${name}`)];
  const when = (time) => format.when(time, at);
  const fare =
    ticket.fareProduct && `${t('ticket.passengers', { count: ticket.quantity })} · ${ticket.fareProduct}`;
  const until = ticket.validUntil && t('check.until', { time: when(ticket.validUntil) });
  if (name === 'valid') return [fare, ticket.routeName, until];
  if (name === 'expired') {
    return [
      ticket.status === 'voided' ? t('status.voided') : t('check.since', { time: when(ticket.validUntil) }),
      fare,
    ];
  }
  const route = ticket.usedRouteName;
  return [t(route ? 'check.firstOn' : 'check.first', { time: when(ticket.usedAt), route }), fare, until];
}

function contentOf(scan, format, t) {
  if (!scan) return { tone: 'brand', icon: 'scan', word: t('check.ready'), lines: [t('check.hint')] };
  if (scan.failure)
    return { tone: 'danger', icon: 'alert', word: t('check.notChecked'), lines: [explain(scan.failure)] };
  if (!scan.result) return { tone: 'brand', icon: 'clock', word: t('check.checking'), lines: [] };
  const name = verdictName(scan);
  return {
    tone: STATUS_TONES[name],
    icon: name,
    word: t(`status.${name}`),
    lines: linesOf(name, scan, format, t),
  };
}

/** The room for a verdict, which scrolls under large text. It stands apart so that a verdict does not redraw it. */
export function VerdictFrame({ children }) {
  return (
    <ScrollView
      aria-live={Platform.OS === 'web' ? 'assertive' : undefined}
      bounces={false}
      style={styles.frame}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The latest scan's verdict, by colour, icon and word, with its number and time.
 * It flashes when it becomes the scan last `shown`, so that the flash does not hold up its first frame.
 */
export function VerdictPanel({ scan, shown, routeName, format }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [paled, setPaled] = useState(scan);
  const flash = useRef(null);
  useEffect(() => {
    if (!shown?.result) return undefined;
    flash.current.play();
    const timer = setTimeout(setPaled, FRESH_MS, shown);
    return () => clearTimeout(timer);
  }, [shown]);

  const { tone, icon, word, lines } = contentOf(scan, format, t);
  const fresh = Boolean(scan?.result) && scan !== paled;
  const [fill, ink] = fresh ? [tones[tone].solid, tones[tone].onSolid] : [tones[tone].tint, tones[tone].ink];
  const elsewhere = scan?.result === 'valid' && routeName && scan.ticket.routeName !== routeName;
  const caption = scan && [
    t('check.serial', scan),
    format.exactTime(scan.at),
    scan.offline && t('check.offline'),
  ];

  return (
    <View testID="verdict" style={[styles.panel, { backgroundColor: fill }]}>
      <View style={[layout.column, styles.content]}>
        <View style={[layout.row, styles.head]}>
          <Icon name={icon} color={ink} size={44} />
          <View style={layout.fill}>
            <Words
              testID="verdict-word"
              size={word.length > 14 ? 'heading' : 'display'}
              color={ink}
              maxFontSizeMultiplier={1.4}
            >
              {word}
            </Words>
            {caption ? (
              <Words size="small" color={ink}>
                {caption.filter(Boolean).join(' · ')}
              </Words>
            ) : null}
          </View>
        </View>
        {lines.filter(Boolean).map((line, index) => (
          <Words key={index} size={index === 0 && scan?.ticket ? 'title' : 'body'} color={ink}>
            {line}
          </Words>
        ))}
        {elsewhere ? <StatusBadge tone="warning" label={t('check.otherRoute')} style={styles.flag} /> : null}
      </View>
      <Flash ref={flash} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  panel: { minHeight: 168 },
  content: { gap: 2, paddingVertical: 8, paddingHorizontal: GAP },
  head: { marginBottom: 4 },
  flag: { alignSelf: 'flex-start' },
});
