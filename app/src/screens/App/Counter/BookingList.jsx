import { useNavigation } from '@react-navigation/native';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat } from '../../../hooks/useFormat.js';

/** The bookings that a `filter` of day and status gives. */
export function BookingList({ filter, ...list }) {
  const [format, navigation] = [useFormat(), useNavigation()];
  return (
    <RecordList
      read={useCachedRead('bookings', filter, { everyMs: 30_000 })}
      renderItem={({ id, status, customerName, plate, model, pickupAt, returnAt }) => (
        <StatusCard
          status={status}
          title={customerName}
          lines={[plate && `${plate} · ${model}`, format.span(pickupAt, returnAt)]}
          onPress={() => navigation.navigate('Booking', { id })}
        />
      )}
      {...list}
    />
  );
}
