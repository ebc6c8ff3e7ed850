import * as field from './fields.js';
import { MAX_QUANTITY } from './sale.js';
import { STAGES } from './stages.js';
import { VERDICTS } from './verdict.js';

// Each input's rules, declared once for the app's form and the server's route or queued operation.

export const ROLES = ['conductor', 'driver', 'counter', 'manager'];
export const AVAILABILITIES = ['available', 'unavailable', 'break'];
export const BOOKING_STATUSES = ['booked', 'checked_out', 'returned', 'cancelled'];

const { shape, id, optionalId, text, optionalText } = field;
const oneOf = (values) => field.choice(values).required('required');
const NOTE = 500;

export const companyLookup = shape({
  productNumber: field.matching(/^[a-z\d]{6,12}$/i, 'product_number').required('required'),
});
export const signIn = shape({
  companyId: id,
  email: field.email.required('required'),
  password: optionalText(1024).required('required'),
});

export const sessionOpening = shape({ assignmentId: id, openingFloat: field.openingFloat });
export const sessionClosing = shape({ countedClose: field.countedAmount });
export const cashMovement = shape({
  sessionId: id,
  type: oneOf(['in', 'out']),
  amount: field.amount,
  note: optionalText(NOTE).nullable(),
});

export const sale = shape({
  sessionId: id,
  fareProduct: text(200),
  quantity: field.whole(1, MAX_QUANTITY, 'quantity'),
  unitPrice: field.amount,
  paymentMethod: text(40),
  assignmentId: optionalId,
});
export const ticketVoid = shape({ reason: text(NOTE) });
export const liveCheck = shape({ id, scannedPayload: field.scan, assignmentId: optionalId });
export const shownCheck = shape({
  scannedPayload: field.scan,
  result: oneOf(VERDICTS),
  assignmentId: optionalId,
});

export const shiftStart = shape({ trackingConsent: field.flag });
export const shiftEnd = shape({ shiftId: id });
export const consentChange = shape({ shiftId: id, trackingConsent: field.flag });
export const availabilityChange = shape({ availability: oneOf(AVAILABILITIES) });
export const stageChange = shape({ missionId: id, stage: oneOf(STAGES) });
export const missionNote = shape({ missionId: id, note: text(NOTE) });
export const positionSample = shape({
  shiftId: id,
  lat: field.decimal(-90, 90, 'position'),
  lng: field.decimal(-180, 180, 'position'),
  accuracyM: field.decimal(0, 10_000_000, 'position'),
});

export const booking = shape({
  customerId: optionalId,
  customerName: optionalText(200).test(
    'customer',
    'customer',
    (name, { parent }) => Boolean(parent.customerId) !== Boolean(name?.trim()),
  ),
  customerPhone: optionalText(40),
  customerEmail: field.email,
  vehicleId: optionalId,
  pickupAt: field.localTime,
  returnAt: field.localTime,
});
export const checkIn = shape({
  bookingId: id,
  mileageKm: field.whole(0, 9_999_999, 'mileage'),
  fuel: field.whole(0, 8, 'fuel'),
  damageNotes: optionalText(NOTE),
});
export const checkOut = checkIn.shape({ vehicleId: optionalId });
export const payment = shape({
  customerId: id,
  contractId: optionalId,
  method: text(40),
  amount: field.amount,
});

export const decision = shape({ status: oneOf(['approved', 'rejected']), reason: text(NOTE) });

export const operation = shape({ id, kind: text(100), createdAt: field.instant });
