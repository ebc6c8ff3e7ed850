import { useTranslation } from 'react-i18next';
import { HeaderBar } from '../components/organisms/HeaderBar.jsx';
import { useQueueBadge } from '../hooks/useQueue.js';

function ScreenHeader({ navigation, route, back }) {
  const { t } = useTranslation();
  const badge = useQueueBadge();
  return (
    <HeaderBar
      title={t(`titles.${route.name}`)}
      onBack={back ? navigation.goBack : undefined}
      onMenu={() => navigation.openDrawer()}
      sync={route.name !== 'Sync' && { ...badge, onPress: () => navigation.navigate('Sync') }}
    />
  );
}

/** The `header` option of every navigator. */
export const screenHeader = (props) => <ScreenHeader {...props} />;
