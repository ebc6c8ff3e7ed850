import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPicker } from './SearchPicker.jsx';

const optionOf = ({ id, plate, model }) => ({ value: id, label: `${plate} · ${model}` });
const bare = (text) => text.toLowerCase().replace(/[\s-]/g, '');

/** Chooses a vehicle that is not in maintenance, by its plate or model. */
export function VehiclePicker({ vehicles, value, none, onChange }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const options = vehicles.filter(({ status }) => status !== 'maintenance').map(optionOf);
  return (
    <SearchPicker
      label={t('vehicle.title')}
      searchLabel={t('booking.findVehicle')}
      options={options.filter(({ label }) => bare(label).includes(bare(search)))}
      chosen={vehicles.filter(({ id }) => id === value).map(optionOf)[0]}
      none={none}
      onSearch={setSearch}
      onChange={(option) => onChange(option.value)}
    />
  );
}
