import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { Placeholder } from '../../../components/molecules/Placeholder.jsx';

/** What a tab that needs an open session shows without one. `current` is the read that looks for it. */
export function NoSession({ current, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page read={current}>
      {children}
      {current.data ? (
        <Placeholder icon="cash" text={t('session.none')}>
          <ActionButton label={t('session.goToService')} onPress={() => navigation.navigate('Service')} />
        </Placeholder>
      ) : null}
    </Page>
  );
}
