import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconAction } from '../atoms/IconAction.jsx';
import { StatusBadge } from '../atoms/StatusBadge.jsx';
import { Words } from '../atoms/Words.jsx';

/** The navy bar: menu or back, the title, and the Sync centre's badge where `sync` is given. */
export function HeaderBar({ title, onMenu, onBack, sync }) {
  const { t } = useTranslation();
  const { brand } = useTheme();
  const waiting = sync && sync.pending + sync.rejected;
  return (
    <View style={[styles.bar, { backgroundColor: brand.navy }]}>
      <IconAction
        icon={onBack ? 'back' : 'menu'}
        label={t(onBack ? 'common.back' : 'common.menu')}
        color={brand.onNavy}
        onPress={onBack ?? onMenu}
      />
      <Words
        role="heading"
        size="heading"
        color={brand.onNavy}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Words>
      {sync ? (
        <IconAction
          icon="sync"
          label={waiting ? t('sync.badge', { replace: sync }) : t('titles.Sync')}
          color={brand.onNavy}
          onPress={sync.onPress}
          style={styles.sync}
        >
          {waiting ? (
            <StatusBadge tone={sync.rejected ? 'danger' : 'warning'} label={waiting > 99 ? '99+' : waiting} />
          ) : null}
        </IconAction>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 },
  title: { flex: 1, fontSize: 20 },
  sync: { flexDirection: 'row', gap: 4, paddingHorizontal: 8 },
});
