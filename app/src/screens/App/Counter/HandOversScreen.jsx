import { useTranslation } from 'react-i18next';
import { BookingList } from './BookingList.jsx';

/** Departures and Returns: the bookings that wait for a check-out, or for a check-in. */
export function HandOversScreen({ route }) {
  const { t } = useTranslation();
  const { status } = route.params;
  return (
    <BookingList
      filter={{ status }}
      empty={t(status === 'booked' ? 'booking.noDepartures' : 'booking.noReturns')}
    />
  );
}
