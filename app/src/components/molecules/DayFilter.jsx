import { useTranslation } from 'react-i18next';
import { addDays } from '../../core/format.js';
import { DateInput } from '../../services/device/DateInput';
import { Stepper } from './Stepper.jsx';

/** A day to step through or pick. */
export function DayFilter({ day, format, onChange }) {
  const { t } = useTranslation();
  return (
    <Stepper
      back={{ label: t('booking.previousDay'), onPress: () => onChange(addDays(day, -1)) }}
      on={{ label: t('booking.nextDay'), onPress: () => onChange(addDays(day, 1)) }}
    >
      <DateInput label={t('booking.day')} value={day} display={format.day(day)} onChange={onChange} />
    </Stepper>
  );
}
