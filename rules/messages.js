// The English of what the server says. The app shows these through i18next, keyed by the same codes.

/** Refusal code to HTTP status and message. */
export const REFUSALS = {
  malformed: [400, '{{problem}}'],
  wrong_credentials: [401, 'Wrong e-mail or password'],
  signed_out: [401, 'Your sign-in has expired. Sign in again.'],
  sso_failed: [401, 'Single sign-on did not succeed. Try again.'],
  sso_no_account: [401, 'This company has no account for your e-mail. Ask your administrator.'],
  forbidden: [403, 'Your account does not have the role for this'],
  not_found: [404, 'This record does not exist, or is not yours to see'],
  company_not_found: [404, 'Company not found'],
  too_large: [413, 'The request is too large: the limit is {{limit}}'],
  key_reused: [422, 'This key was already used for a different request'],
  too_many_requests: [429, 'Too many requests. Wait a minute and try again.'],
  too_many_failures: [429, 'Too many failed attempts. Wait ten minutes and try again.'],
  unknown_kind: [400, 'The server does not know this kind of operation'],
  attempt_settled: [409, 'This attempt was already settled as not done'],
  sso_not_set_up: [409, 'This company does not use single sign-on'],
  sso_unreachable: [409, "The company's sign-on service cannot be reached. Use your password or try later."],
  session_already_open: [409, 'You already have an open session'],
  session_closed: [409, 'The cash session is already closed'],
  fare_unknown: [409, 'This fare is no longer on sale'],
  price_changed: [409, 'The price is now {{price}}'],
  method_not_enabled: [409, 'The company does not accept this payment method'],
  total_too_large: [409, 'A sale may total at most 10,000.00'],
  ticket_used: [409, 'The ticket had already been used'],
  ticket_expired: [409, 'The ticket had expired'],
  ticket_voided: [409, 'The ticket had been voided'],
  ticket_unknown: [409, 'The code is not a ticket of this company'],
  already_decided: [409, 'This approval has already been decided'],
  shift_already_open: [409, 'You already have an open shift'],
  shift_ended: [409, 'The shift has already ended'],
  no_consent: [409, 'The position is from outside a shift with tracking consent'],
  mission_cancelled: [409, 'The mission was cancelled'],
  stage_out_of_order: [409, 'A mission moves forward one stage at a time'],
  return_before_pickup: [409, 'The return must be later than the pickup'],
  vehicle_booked: [409, 'The vehicle is already booked for part of that time'],
  vehicle_needed: [409, 'Choose a vehicle for this booking'],
  vehicle_out: [409, 'The vehicle has not come back from another rental'],
  vehicle_in_maintenance: [409, 'The vehicle is in maintenance'],
  booking_not_open: [409, 'The booking is already checked out, returned or cancelled'],
  booking_not_out: [409, 'The booking has no active contract'],
  mileage_too_low: [409, 'Mileage must be at least the check-out mileage, {{least}} km'],
};

/** What is wrong with one field. The schemas use these keys as their messages. */
export const PROBLEMS = {
  required: 'This is required',
  wrong_type: 'This has the wrong type',
  too_long: 'This is too long',
  not_text: 'This holds a character that is not text',
  not_a_choice: 'This is not one of the choices',
  product_number: 'Enter 6 to 12 letters or digits',
  email: 'Enter an e-mail address, like name@company.com',
  amount: 'Enter an amount with at most two decimals, like 12.50',
  amount_range: 'The amount must be above 0 and at most 10,000',
  float_range: 'The float must be from 0 to 10,000',
  quantity: 'The quantity must be a whole number from 1 to 999',
  mileage: 'Enter whole kilometres, from 0 to 9,999,999',
  fuel: 'Fuel is in eighths, from 0 to 8',
  position: 'This is not a position',
  time: 'Enter a date and time, like 2027-06-01T09:30',
  day: 'Enter a date, like 2027-06-01',
  cursor: 'This is not a cursor that the server gave',
  customer: 'Choose a customer or enter a new one',
  return_address: 'This is not an address of the app',
};

/** Alert kind to severity and message. */
export const ALERTS = {
  late_void: [
    'warning',
    '{{user}} voided {{ticket}} ({{amount}}) {{minutes}} minutes after its sale: {{note}}',
  ],
  wrongly_admitted: [
    'warning',
    '{{user}} admitted a passenger on {{ticket}}, and the server refused it. {{reason}}',
  ],
  cash_in_refused: [
    'critical',
    '{{user}} put {{amount}} in the drawer, and the server refused it. {{reason}}',
  ],
  cash_out_refused: [
    'critical',
    '{{user}} took {{amount}} from the drawer, and the server refused it. {{reason}}',
  ],
  check_out_refused: [
    'critical',
    '{{user}} checked out booking {{booking}}, and the server refused it. {{reason}}',
  ],
  check_in_refused: [
    'critical',
    '{{user}} checked in booking {{booking}}, and the server refused it. {{reason}}',
  ],
  mission_issue: ['warning', '{{user}} reported an issue on mission {{mission}}: {{note}}'],
  document_expiring: ['info', '{{document}} of {{plate}} expires on {{day}}'],
};

/** Puts facts in a message's {{slots}}. */
export function fillMessage(template, facts) {
  return template.replace(/{{(\w+)}}/g, (_, name) => facts[name]);
}
