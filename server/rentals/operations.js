import { Refusal } from '#rules/refusal';
import { mileageObstacle } from '#rules/rental';
import * as schemas from '#rules/schemas';
import { wireId } from '../http/wire.js';
import { requestApproval } from '../oversight/approvals.js';
import { ownVehicle } from '../oversight/vehicles.js';
import { ownBooking, requireFree } from './bookings.js';

async function handOver({ db }, booking, vehicle, { bookingStatus, vehicleStatus, mileageKm }) {
  const change = { status: bookingStatus, vehicleId: vehicle.id };
  await db.updateTable('bookings').set(change).where('id', '=', booking.id).execute();
  await db
    .updateTable('vehicles')
    .set({ status: vehicleStatus, mileageKm })
    .where('id', '=', vehicle.id)
    .execute();
}

async function checkOut(
  tx,
  { user, at, payload: { bookingId, vehicleId, mileageKm, fuel, damageNotes = '' } },
) {
  await tx.lock('company', user.companyId);
  const booking = await ownBooking(tx, user, bookingId);
  if (booking.status !== 'booked') throw new Refusal('booking_not_open');
  if (!vehicleId && !booking.vehicleId) throw new Refusal('vehicle_needed');
  const vehicle = await ownVehicle(tx, user, vehicleId || wireId('vehicle', booking.vehicleId));
  if (vehicle.status === 'maintenance') throw new Refusal('vehicle_in_maintenance');
  const stillOut = tx.db.selectFrom('bookings').select('id').where('vehicleId', '=', vehicle.id);
  if (await stillOut.where('status', '=', 'checked_out').executeTakeFirst()) throw new Refusal('vehicle_out');
  await requireFree(tx, vehicle.id, booking);

  const contract = { startMileageKm: mileageKm, fuelOut: fuel, damageOut: damageNotes.trim(), startedAt: at };
  await tx.db
    .insertInto('contracts')
    .values({ bookingId: booking.id, ...contract })
    .execute();
  await handOver(tx, booking, vehicle, { bookingStatus: 'checked_out', vehicleStatus: 'in_use', mileageKm });
}

async function checkIn(tx, { user, at, payload: { bookingId, mileageKm, fuel, damageNotes = '' } }) {
  await tx.lock('company', user.companyId);
  const booking = await ownBooking(tx, user, bookingId);
  if (booking.status !== 'checked_out') throw new Refusal('booking_not_out');
  const obstacle = mileageObstacle(booking.startMileageKm, mileageKm);
  if (obstacle) throw obstacle;

  const damage = damageNotes.trim();
  await tx.db
    .updateTable('contracts')
    .set({ endMileageKm: mileageKm, fuelIn: fuel, damageIn: damage, endedAt: at })
    .where('id', '=', booking.contractId)
    .execute();
  const vehicle = await ownVehicle(tx, user, wireId('vehicle', booking.vehicleId));
  const vehicleStatus = vehicle.status === 'maintenance' ? 'maintenance' : 'available';
  await handOver(tx, booking, vehicle, { bookingStatus: 'returned', vehicleStatus, mileageKm });
  if (damage) {
    const { name: customer, plate, damageOut: earlierDamage } = booking;
    const facts = { agent: user.name, customer, plate, damage, earlierDamage };
    await requestApproval(tx, user, 'damage', wireId('contract', booking.contractId), facts, at);
  }
}

const alertAs = (kind) => (payload) => [kind, { booking: payload.bookingId }];

export const rentalOperations = {
  'rental.checkOut': {
    role: 'counter',
    schema: schemas.checkOut,
    alert: alertAs('check_out_refused'),
    apply: checkOut,
  },
  'rental.checkIn': {
    role: 'counter',
    schema: schemas.checkIn,
    alert: alertAs('check_in_refused'),
    apply: checkIn,
  },
};
