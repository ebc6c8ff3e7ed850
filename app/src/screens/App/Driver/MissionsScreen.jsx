import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';

export function MissionsScreen({ navigation }) {
  const { t } = useTranslation();
  const [format, now] = [useFormat(), useNow()];
  return (
    <RecordList
      read={useCachedRead('missions', undefined, { everyMs: 30_000 })}
      empty={t('mission.empty')}
      renderItem={({ id, ref, stage, pickup, dropoff, plate, scheduledAt }) => (
        <StatusCard
          status={stage}
          title={ref}
          lines={[`${pickup.label} → ${dropoff.label}`, plate]}
          aside={format.when(scheduledAt, now)}
          onPress={() => navigation.navigate('Mission', { id })}
        />
      )}
    />
  );
}
