import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { MapPanel } from '../../../components/organisms/MapPanel.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useFleet } from '../../../hooks/manager/useOversight.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';

export function FleetScreen() {
  const { t } = useTranslation();
  const [format, now, read] = [useFormat(), useNow(), useFleet()];
  const points = read.data?.items
    .filter((vehicle) => vehicle.lastPosition)
    .map(({ id, plate, lastPosition }) => ({ ...lastPosition, id, title: plate }));
  const whereIs = ({ lat, lng, at }) =>
    t('fleet.position', { place: `${lat.toFixed(4)}, ${lng.toFixed(4)}`, time: format.when(at, now) });
  return (
    <RecordList
      read={read}
      empty={t('fleet.empty')}
      header={points ? <MapPanel points={points} /> : null}
      renderItem={({ plate, model, status, driverName, lastPosition }) => (
        <StatusCard
          status={status}
          title={plate}
          lines={[
            model,
            driverName && t('fleet.driver', { name: driverName }),
            lastPosition ? whereIs(lastPosition) : t('fleet.noPosition'),
          ]}
        />
      )}
    />
  );
}
