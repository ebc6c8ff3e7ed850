import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ActionButton } from '../components/atoms/ActionButton.jsx';
import { Notice } from '../components/molecules/Notice.jsx';
import { AuthColumn } from '../components/organisms/AuthColumn.jsx';
import { explain } from '../core/i18n.js';
import { useLifecycle } from '../hooks/useLifecycle.js';
import { LockScreen } from '../screens/Auth/LockScreen.jsx';
import { layout } from '../styles/layout.js';
import { ConnectionStrip } from './ConnectionStrip.jsx';
import { WorkStrips } from './WorkStrips.jsx';

const toasts = {
  // A toast that has gone is only moved out of sight, where a screen reader would still find it.
  notice: ({ isVisible, text1, props }) =>
    isVisible && <Notice tone={props.tone} text={text1} style={styles.toast} />,
};

/** What stands around every screen: the strips, toasts and the lock. It shows its children once storage has been read. */
export function AppFrame({ children }) {
  const { t } = useTranslation();
  const { brand, colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { ready, failure, signedIn, locked, retry } = useLifecycle();

  const starting = failure ? (
    <AuthColumn title={t('start.failed')} text={explain(failure)}>
      <ActionButton label={t('common.retry')} onPress={retry} />
    </AuthColumn>
  ) : (
    <ActivityIndicator aria-label={t('read.loading')} style={layout.fill} />
  );

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      {/* The lock covers the screens and their sheets without unmounting them, so nothing typed is lost. */}
      <View aria-hidden={locked} style={layout.fill}>
        <Portal.Host>
          <View style={{ paddingTop: top, backgroundColor: brand.navy }}>
            {ready ? <ConnectionStrip /> : null}
            {signedIn ? <WorkStrips /> : null}
          </View>
          {ready ? children : starting}
        </Portal.Host>
      </View>
      {locked ? (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      ) : null}
      <Toast config={toasts} topOffset={top + 64} />
    </View>
  );
}

const styles = StyleSheet.create({ toast: { width: '92%', maxWidth: 480 } });
