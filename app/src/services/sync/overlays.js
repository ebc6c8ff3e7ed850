import { drawerChange } from '@fleet-ticketing/rules/cash';
import { readAmount, writeAmount } from '@fleet-ticketing/rules/money';
import { STAGES } from '@fleet-ticketing/rules/stages';

// What each kind of queued operation does to the server's copy of a read. A rejected operation is not laid over,
// so it reverts by itself. Each step leaves a copy alone that already holds the operation, as after a lost reply.

const ifShift = (change) => (body, operation) =>
  body.shift?.id === operation.payload.shiftId ? { ...body, shift: change(body.shift, operation) } : body;

const consentOf = ({ payload: { trackingConsent }, createdAt }) => ({
  trackingConsent,
  consentedAt: trackingConsent ? createdAt : null,
});

const inItems = (field, change) => (body, operation) => ({
  ...body,
  items: body.items.map((item) => (item.id === operation.payload[field] ? change(item, operation) : item)),
});

function checkOut(booking, { payload, note }) {
  if (booking.id !== payload.bookingId || booking.status !== 'booked') return booking;
  const { mileageKm: startMileageKm, fuel: fuelOut, damageNotes } = payload;
  const contract = {
    startMileageKm,
    fuelOut,
    damageNotes,
    endMileageKm: null,
    fuelIn: null,
    status: 'active',
  };
  const vehicle = { vehicleId: payload.vehicleId || booking.vehicleId, plate: note.booking.plate };
  return { ...booking, ...vehicle, status: 'checked_out', contract };
}

function checkIn(booking, { payload }) {
  if (booking.id !== payload.bookingId || booking.status !== 'checked_out') return booking;
  const damageNotes = [booking.contract.damageNotes, payload.damageNotes].filter(Boolean).join('\n');
  const closing = { endMileageKm: payload.mileageKm, fuelIn: payload.fuel, damageNotes, status: 'closed' };
  return { ...booking, status: 'returned', contract: { ...booking.contract, ...closing } };
}

/** A hand-over moves a booking from one filtered list to another, so the operation carries its booking along. */
const inBookings = (change) => (body, operation, params) => {
  const { booking } = operation.note;
  const joins = params?.status && !params.day && !body.items.some(({ id }) => id === booking.id);
  const items = (joins ? [...body.items, booking] : body.items).map((item) => change(item, operation));
  return { ...body, items: items.filter(({ status }) => !params?.status || status === params.status) };
};

const OVERLAYS = {
  session: {
    'cash.movement'({ session }, { id, payload: { sessionId, type, amount } }) {
      if (session?.id !== sessionId || session.operationIds.includes(id)) return { session };
      const balance = readAmount(session.balance) + drawerChange({ type, amount: readAmount(amount) });
      return { session: { ...session, balance: writeAmount(balance) } };
    },
  },
  movements: {
    'cash.movement'(body, { id, payload, createdAt, state }, params) {
      if (params.id !== payload.sessionId || body.items.some(({ operationId }) => operationId === id))
        return body;
      return {
        ...body,
        items: [{ ...payload, id, at: createdAt, pending: state === 'pending' }, ...body.items],
      };
    },
  },
  shift: {
    'shift.start': (body, operation) => ({
      ...body,
      shift: body.shift ?? { id: operation.id, startedAt: operation.createdAt, ...consentOf(operation) },
    }),
    'shift.consent': ifShift((shift, operation) => ({ ...shift, ...consentOf(operation) })),
    'shift.end': ifShift(() => null),
    'driver.availability': (body, { payload }) => ({ ...body, ...payload }),
  },
  missions: {
    'mission.stage': inItems('missionId', (mission, { payload: { stage } }) => {
      const forward = STAGES.includes(mission.stage) && STAGES.indexOf(stage) > STAGES.indexOf(mission.stage);
      return forward ? { ...mission, stage } : mission;
    }),
    'mission.note': inItems('missionId', (mission, { id, payload }) =>
      mission.operationIds.includes(id) ? mission : { ...mission, notes: [...mission.notes, payload.note] },
    ),
  },
  booking: { 'rental.checkOut': checkOut, 'rental.checkIn': checkIn },
  bookings: { 'rental.checkOut': inBookings(checkOut), 'rental.checkIn': inBookings(checkIn) },
};

/** What a read holds when the phone has never had the server's copy, for those that must work all the same. */
export const BLANKS = { shift: { shift: null, availability: 'available' }, movements: { items: [] } };

/** The operations that bear on a read. */
export function bearingOn(name, operations) {
  const steps = OVERLAYS[name];
  return steps ? operations.filter(({ kind, state }) => steps[kind] && state !== 'rejected') : [];
}

/** A copy's body with this phone's operations on top: those pending, and those confirmed since it was asked for. */
export function overlay(name, params, { body, askedAt }, operations) {
  return bearingOn(name, operations)
    .filter(({ state, settledAt }) => state === 'pending' || settledAt >= askedAt)
    .reduce((result, operation) => OVERLAYS[name][operation.kind](result, operation, params), body);
}
