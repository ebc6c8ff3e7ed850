import { useTranslation } from 'react-i18next';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { Placeholder } from '../../../components/molecules/Placeholder.jsx';
import { DocumentList } from '../../../components/organisms/DocumentList.jsx';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat, useToday } from '../../../hooks/useFormat.js';

export function VehicleScreen() {
  const { t } = useTranslation();
  const [format, today, read] = [useFormat(), useToday(), useCachedRead('ownVehicle')];
  const vehicle = read.data?.vehicle;
  if (!vehicle)
    return (
      <Page read={read}>{read.data ? <Placeholder icon="vehicle" text={t('vehicle.none')} /> : null}</Page>
    );
  return (
    <Page read={read}>
      <DetailSection
        icon="vehicle"
        title={t('vehicle.title')}
        rows={[
          [t('vehicle.plate'), vehicle.plate],
          [t('vehicle.model'), vehicle.model],
          [t('vehicle.mileage'), format.km(vehicle.mileageKm)],
        ]}
      />
      <DocumentList docs={vehicle.docs} today={today} format={format} />
    </Page>
  );
}
