import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { booking } from '@fleet-ticketing/rules/schemas';
import { FormSheet } from '../../../components/organisms/FormSheet.jsx';
import { SearchPicker } from '../../../components/organisms/SearchPicker.jsx';
import { VehiclePicker } from '../../../components/organisms/VehiclePicker.jsx';
import { addDays } from '../../../core/format.js';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';

const NO_WALK_IN = { customerName: '', customerPhone: '', customerEmail: '' };

/** Books for a known customer, or for a walk-in who is added in the same step. */
export function NewBookingSheet({ day, form, children }) {
  const { t } = useTranslation();
  const [format, online] = [useFormat(), useOnline()];
  const [search, setSearch] = useState('');
  const [customer, setCustomer] = useState(null);
  const customers = useCachedRead('customers', search ? { search } : null).data?.items ?? [];
  const vehicles = useCachedRead('vehicles').data?.items ?? [];

  const pickCustomer = ({ onChange }) => (
    <SearchPicker
      label={t('titles.Customer')}
      searchLabel={t('customers.search')}
      options={customers.map(({ id, name, reference }) => ({ value: id, label: `${name} · ${reference}` }))}
      chosen={customer}
      none={t('booking.walkIn')}
      onSearch={setSearch}
      onChange={(option) => {
        setCustomer(option.value ? option : null);
        onChange(option.value);
      }}
    />
  );

  const fields = ({ customerId }) => [
    { name: 'customerId', label: t('titles.Customer'), render: pickCustomer, also: (id) => id && NO_WALK_IN },
    !customerId && { name: 'customerName', label: t('common.name') },
    !customerId && { name: 'customerPhone', label: t('common.phone'), type: 'phone' },
    !customerId && { name: 'customerEmail', label: t('common.email'), type: 'email' },
    {
      name: 'vehicleId',
      label: t('vehicle.title'),
      render: (field) => <VehiclePicker vehicles={vehicles} none={t('booking.vehicleLater')} {...field} />,
    },
    { name: 'pickupAt', label: t('booking.pickup'), type: 'time', display: format.wallTime },
    { name: 'returnAt', label: t('booking.return'), type: 'time', display: format.wallTime },
  ];

  return (
    <FormSheet
      staysOpen
      title={t('booking.new')}
      schema={booking}
      initial={{
        ...NO_WALK_IN,
        customerId: '',
        vehicleId: '',
        pickupAt: `${day}T10:00`,
        returnAt: `${addDays(day, 1)}T10:00`,
      }}
      fields={fields}
      submit={{ label: t('booking.create'), disabled: form.attempt.phase === 'doubt' }}
      online={online}
      onSubmit={form.submit}
      onClose={form.close}
    >
      {children}
    </FormSheet>
  );
}
