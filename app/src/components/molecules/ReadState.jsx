import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { explain } from '../../core/i18n.js';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { Notice } from './Notice.jsx';
import { Placeholder } from './Placeholder.jsx';

/** What a cached read has to say for itself: that it is loading, has failed, or is stale. */
export function ReadState({ read: { data, failure, stale, refresh } }) {
  const { t } = useTranslation();
  if (stale)
    return <Notice tone="warning" text={stale.age ? t('read.stale', stale) : t('read.neverLoaded')} />;
  if (data) return null;
  if (!failure) return <ActivityIndicator aria-label={t('read.loading')} style={styles.loading} />;
  return (
    <Placeholder icon="alert" text={explain(failure)}>
      <ActionButton kind="outlined" icon="retry" label={t('common.retry')} onPress={refresh} />
    </Placeholder>
  );
}

const styles = StyleSheet.create({ loading: { padding: 32 } });
