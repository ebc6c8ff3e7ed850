import { choice, day } from '#rules/fields';
import { BOOKING_STATUSES } from '#rules/schemas';
import { pageQuery, searchQuery } from '../http/input.js';
import {
  bookingAttemptRoutes,
  cancelBooking,
  listBookings,
  listContracts,
  ownBooking,
  showBooking,
} from './bookings.js';
import { ownCustomer, searchCustomers, showCustomer } from './customers.js';
import { listPayments, paymentAttemptRoutes, readRegister } from './payments.js';

const access = ['counter'];
const bookingsQuery = pageQuery.shape({ day, status: choice(['', ...BOOKING_STATUSES]) });

const readBooking = async ({ store, user, params }) => showBooking(await ownBooking(store, user, params.id));
const readCustomer = async ({ store, user, params }) =>
  showCustomer(await ownCustomer(store, user, params.id));

export const rentalRoutes = [
  ...bookingAttemptRoutes,
  ...paymentAttemptRoutes,
  { method: 'GET', url: '/bookings', access, query: bookingsQuery, handle: listBookings },
  { method: 'GET', url: '/bookings/:id', access, handle: readBooking },
  { method: 'POST', url: '/bookings/:id/cancel', access, handle: cancelBooking },
  { method: 'GET', url: '/customers', access, query: searchQuery, handle: searchCustomers },
  { method: 'GET', url: '/customers/:id', access, handle: readCustomer },
  { method: 'GET', url: '/customers/:id/contracts', access, query: pageQuery, handle: listContracts },
  { method: 'GET', url: '/customers/:id/payments', access, query: pageQuery, handle: listPayments },
  { method: 'GET', url: '/register', access, query: pageQuery, handle: readRegister },
];
