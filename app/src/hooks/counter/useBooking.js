import { Refusal } from '@fleet-ticketing/rules/refusal';
import { mileageObstacle } from '@fleet-ticketing/rules/rental';
import { useAction } from '../useAction.js';
import { useCachedRead } from '../useCachedRead.js';
import { useWork } from '../useWork.js';

/** A booking and what the counter does with it. Check-out and check-in are queued; cancelling needs the server. */
export function useBooking(id) {
  const { api, queue, reads } = useWork();
  const read = useCachedRead('booking', { id }, { listedIn: 'bookings' });
  const booking = read.data;
  const vehicles =
    useCachedRead('vehicles', booking?.status === 'booked' ? undefined : null).data?.items ?? [];
  const add = (kind, payload, record) =>
    queue.add({ kind, payload, note: { subject: record.plate, booking: record } });

  return {
    read,
    vehicles,
    async checkOut(handOver) {
      if (!handOver.vehicleId) throw new Refusal('vehicle_needed');
      const { plate = booking.plate, status } =
        vehicles.find((vehicle) => vehicle.id === handOver.vehicleId) ?? {};
      if (status === 'maintenance') throw new Refusal('vehicle_in_maintenance');
      await add('rental.checkOut', handOver, { ...booking, plate });
    },
    async checkIn(handOver) {
      const obstacle = mileageObstacle(booking.contract.startMileageKm, handOver.mileageKm);
      if (obstacle) throw obstacle;
      await add('rental.checkIn', handOver, booking);
    },
    cancel: useAction(async () => {
      await queue.drain();
      reads.put('booking', { id }, await api.cancelBooking(id));
    }),
  };
}
