const SYNC_TIMEOUT_MS = 30_000;
const ATTEMPT_TIMEOUT_MS = 6000;
const PROBE_TIMEOUT_MS = 4000;

/**
 * Every call of the server's API. A read takes one object: the ids in its path, and its query.
 * @param {Function} http from createHttp
 */
export function createClient(http) {
  const get = (url, params, timeout) => http({ url, params, timeout });
  const post = (url, data = {}, more) => http({ method: 'POST', url, data, ...more });
  const list = (url) => (params) => get(url, params);
  const part =
    (records, name = '') =>
    ({ id, ...params }) =>
      get(`/${records}/${id}${name}`, params);
  const keyed = (url) => (request, key) =>
    post(url, request, { headers: { 'Idempotency-Key': key }, timeout: ATTEMPT_TIMEOUT_MS });
  const settling = (scope, name) => async (key) => (await post(`/${scope}-attempts/${key}/settle`))[name];

  return {
    health: () => get('/health', undefined, PROBE_TIMEOUT_MS),
    lookUpCompany: (productNumber) => get('/company/lookup', { productNumber }),
    signIn: (credentials) => post('/auth/login', credentials),
    singleSignOn: (step) => post('/auth/sso', step),
    signOut: () => post('/auth/logout'),
    account: list('/me'),
    sync: async (operations) => (await post('/sync', { operations }, { timeout: SYNC_TIMEOUT_MS })).results,

    assignments: list('/assignments'),
    fares: list('/fares'),
    session: list('/cash-sessions/current'),
    movements: part('cash-sessions', '/movements'),
    sales: part('cash-sessions', '/tickets'),
    totals: part('cash-sessions', '/totals'),
    ticketFeed: part('services', '/tickets'),
    openSession: (opening) => post('/cash-sessions', opening),
    closeSession: (id, countedClose) => post(`/cash-sessions/${id}/close`, { countedClose }),
    sell: keyed('/tickets'),
    settleSale: settling('sale', 'ticket'),
    voidTicket: (id, reason) => post(`/tickets/${id}/void`, { reason }),
    check: (scan) => post('/checks', scan),

    shift: list('/shifts/current'),
    missions: list('/missions'),
    ownVehicle: list('/me/vehicle'),
    ownFile: list('/me/file'),
    schedule: list('/schedule'),

    bookings: list('/bookings'),
    booking: part('bookings'),
    customers: list('/customers'),
    customer: part('customers'),
    contracts: part('customers', '/contracts'),
    payments: part('customers', '/payments'),
    register: list('/register'),
    book: keyed('/bookings'),
    settleBooking: settling('booking', 'booking'),
    cancelBooking: (id) => post(`/bookings/${id}/cancel`),
    pay: keyed('/payments'),
    settlePayment: settling('payment', 'payment'),

    vehicles: list('/vehicles'),
    alerts: list('/alerts'),
    approvals: list('/approvals'),
    acknowledge: (id) => post(`/alerts/${id}/acknowledge`),
    decide: (id, decision) => post(`/approvals/${id}/decision`, decision),
  };
}
