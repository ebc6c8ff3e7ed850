import { Refusal } from '#rules/refusal';
import { booking as bookingSchema } from '#rules/schemas';
import { spanOf, timeIn } from '../calendar.js';
import { page } from '../db/paging.js';
import { found, rowId, wireId, wireTime } from '../http/wire.js';
import { ownVehicle } from '../oversight/vehicles.js';
import { attemptRoutes } from '../sync/attempts.js';
import { addWalkIn, ownCustomer } from './customers.js';

function bookingsOf({ db }, companyId) {
  return db
    .selectFrom('bookings')
    .innerJoin('customers', 'customers.id', 'bookings.customerId')
    .leftJoin('vehicles', 'vehicles.id', 'bookings.vehicleId')
    .leftJoin('contracts', 'contracts.bookingId', 'bookings.id')
    .selectAll('bookings')
    .select(['customers.name', 'reference', 'plate', 'model', 'mileageKm', 'contracts.id as contractId'])
    .select(['startMileageKm', 'endMileageKm', 'fuelOut', 'fuelIn', 'damageOut', 'damageIn', 'endedAt'])
    .where('bookings.companyId', '=', companyId);
}

export async function ownBooking(connection, user, id) {
  const query = bookingsOf(connection, user.companyId).where('bookings.id', '=', rowId('booking', id));
  return found(await query.executeTakeFirst());
}

function showContract(row) {
  return {
    id: wireId('contract', row.contractId),
    bookingId: wireId('booking', row.id),
    startMileageKm: row.startMileageKm,
    endMileageKm: row.endMileageKm,
    fuelOut: row.fuelOut,
    fuelIn: row.fuelIn,
    damageNotes: [row.damageOut, row.damageIn].filter(Boolean).join('\n'),
    status: row.endedAt === null ? 'active' : 'closed',
  };
}

export function showBooking(row) {
  return {
    id: wireId('booking', row.id),
    customerId: wireId('customer', row.customerId),
    customerName: row.name,
    customerReference: row.reference,
    vehicleId: wireId('vehicle', row.vehicleId),
    plate: row.plate,
    model: row.model,
    vehicleMileageKm: row.mileageKm,
    pickupAt: wireTime(row.pickupAt),
    returnAt: wireTime(row.returnAt),
    status: row.status,
    contract: row.contractId && showContract(row),
  };
}

/** Refuses a vehicle that another booking holds for any of the time. The caller holds the company's lock. */
export async function requireFree({ db }, vehicleId, { id = 0, pickupAt, returnAt }) {
  const clash = await db
    .selectFrom('bookings')
    .select('id')
    .where('vehicleId', '=', vehicleId)
    .where('status', 'in', ['booked', 'checked_out'])
    .where('pickupAt', '<', returnAt)
    .where('returnAt', '>', pickupAt)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (clash) throw new Refusal('vehicle_booked');
}

const readBooking = async (tx, { user }, id) =>
  showBooking(await ownBooking(tx, user, wireId('booking', id)));

async function draftBooking(tx, { user, body }) {
  await tx.lock('company', user.companyId);
  const times = {
    pickupAt: timeIn(body.pickupAt, user.timeZone),
    returnAt: timeIn(body.returnAt, user.timeZone),
  };
  if (!(times.returnAt > times.pickupAt)) throw new Refusal('return_before_pickup');
  const vehicleId = body.vehicleId ? (await ownVehicle(tx, user, body.vehicleId)).id : null;
  if (vehicleId) await requireFree(tx, vehicleId, times);
  const customerId = body.customerId ? (await ownCustomer(tx, user, body.customerId)).id : null;
  return { ...times, companyId: user.companyId, customerId, vehicleId, status: 'booked' };
}

async function book(tx, booking, { user, body }) {
  const [name, phone, email] = [body.customerName, body.customerPhone, body.customerEmail].map(
    (t) => t?.trim() ?? '',
  );
  const customerId = booking.customerId ?? (await addWalkIn(tx, user, { name, phone, email })).id;
  const { id } = await tx.db
    .insertInto('bookings')
    .values({ ...booking, customerId })
    .returning('id')
    .executeTakeFirst();
  return { id, record: await readBooking(tx, { user }, id) };
}

export const bookingAttemptRoutes = attemptRoutes({
  scope: 'booking',
  name: 'booking',
  url: '/bookings',
  access: ['counter'],
  body: bookingSchema,
  essence: (body) => Object.keys(bookingSchema.fields).map((field) => body[field] || null),
  draft: draftBooking,
  create: book,
  read: readBooking,
});

export function cancelBooking({ store, user, params }) {
  return store.write(async (tx) => {
    await tx.lock('company', user.companyId);
    const booking = await ownBooking(tx, user, params.id);
    if (!['booked', 'cancelled'].includes(booking.status)) throw new Refusal('booking_not_open');
    await tx.db.updateTable('bookings').set({ status: 'cancelled' }).where('id', '=', booking.id).execute();
    return showBooking({ ...booking, status: 'cancelled' });
  });
}

/** By pickup time. A day holds every booking that runs during any of it. */
export function listBookings({ store, user: { companyId, timeZone }, query: { day, status, cursor } }) {
  let bookings = bookingsOf(store, companyId);
  if (status) bookings = bookings.where('bookings.status', '=', status);
  if (day) {
    const { from, until } = spanOf('day', day, timeZone);
    bookings = bookings.where('pickupAt', '<', until).where('returnAt', '>=', from);
  }
  return page(bookings, { table: 'bookings', by: 'pickupAt', order: 'asc', companyId, cursor }, showBooking);
}

export async function listContracts({ store, user, params, query: { cursor } }) {
  const customer = await ownCustomer(store, user, params.id);
  const rented = bookingsOf(store, user.companyId)
    .where('customerId', '=', customer.id)
    .where('contracts.id', 'is not', null);
  return page(rented, { table: 'bookings', cursor }, (row) => ({
    ...showContract(row),
    plate: row.plate,
    pickupAt: wireTime(row.pickupAt),
    returnAt: wireTime(row.returnAt),
  }));
}
