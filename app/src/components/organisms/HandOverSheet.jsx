import { useTranslation } from 'react-i18next';
import * as schemas from '@fleet-ticketing/rules/schemas';
import { FormSheet } from './FormSheet.jsx';
import { VehiclePicker } from './VehiclePicker.jsx';

const EIGHTHS = Array.from({ length: 9 }, (_, value) => ({ value, label: `${value}/8` }));

/** The form of a rental's `step`, "checkOut" or "checkIn". */
export function HandOverSheet({ step, booking, vehicles, format, ...sheet }) {
  const { t } = useTranslation();
  const leaving = step === 'checkOut';
  const vehicleField = {
    name: 'vehicleId',
    label: t('vehicle.title'),
    render: (field) => <VehiclePicker vehicles={vehicles} {...field} />,
    also: (id) => ({ mileageKm: String(vehicles.find((vehicle) => vehicle.id === id).mileageKm) }),
  };
  const start = leaving
    ? { vehicleId: booking.vehicleId ?? '', mileageKm: String(booking.vehicleMileageKm ?? '') }
    : { mileageKm: '' };

  return (
    <FormSheet
      title={t(`rental.${step}`)}
      text={
        leaving
          ? booking.plate
          : t('rental.leftAt', { plate: booking.plate, km: format.km(booking.contract?.startMileageKm) })
      }
      schema={schemas[step]}
      initial={{ ...start, bookingId: booking.id, fuel: '', damageNotes: '' }}
      fields={[
        leaving && vehicleField,
        { name: 'mileageKm', label: t('rental.mileage'), type: 'number' },
        { name: 'fuel', label: t('rental.fuel'), type: 'choice', options: EIGHTHS },
        { name: 'damageNotes', label: t(leaving ? 'rental.damage' : 'rental.newDamage'), type: 'note' },
      ]}
      submit={{ label: t(`rental.${step}`) }}
      {...sheet}
    />
  );
}
