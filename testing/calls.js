/**
 * Gives a company one of every record, and returns a call of every route and queued kind on those records.
 * An entry has the `roles` that may make it, and the `owner` whose records it names. `scope` says whose they are:
 * "own" (only the owner's), "company" (any colleague's) or none (the call names no record).
 */
export async function everyCall(company) {
  const { ana, ben, dev, eva, max } = company;
  await ben.openSession();
  await ben.post(`/cash-sessions/${ben.session.id}/close`, { countedClose: '0.00' });
  const { id: sessionId, assignmentId, serviceId } = await ana.openSession();
  const [ticket, checked] = [await ana.sell(), await ana.sell()];
  const [[{ id: missionId }], [{ id: customerId }], [, { id: vehicleId }]] = await Promise.all([
    dev.list('/missions'),
    eva.list('/customers'),
    eva.list('/vehicles'),
  ]);
  const booking = (day) => ({
    customerId,
    vehicleId,
    pickupAt: `2030-06-0${day}T10:00`,
    returnAt: `2030-06-0${day}T18:00`,
  });
  const [{ id: bookingId }, spare] = [
    await eva.post('/bookings', booking(1)),
    await eva.post('/bookings', booking(2)),
  ];
  const { id: shiftId } = await dev.queued('shift.start', { trackingConsent: true });
  await dev.queued('mission.note', { missionId, note: 'Late' });
  const [[alert], [approval]] = [await max.list('/alerts'), await max.list('/approvals')];
  const handOver = { bookingId, mileageKm: 12_000, fuel: 8, damageNotes: '' };

  const as = (roles, owner, entries) =>
    entries.map(([name, scope, more]) => ({ name, roles, owner, scope, ...more }));
  const session = { id: sessionId };
  const customer = { id: customerId };
  return [
    ...as('public', ana, [
      ['GET /health'],
      ['GET /company/lookup', null, { query: { productNumber: company.productNumber } }],
      [
        'POST /auth/login',
        null,
        {
          body: { companyId: company.id, email: ana.email, password: 'wrong' },
          refusal: 'wrong_credentials',
        },
      ],
      [
        'POST /auth/sso',
        null,
        {
          body: { companyId: company.id, returnTo: 'fleetticketing://sso', challenge: 'c' },
          refusal: 'sso_not_set_up',
        },
      ],
      ['GET /auth/sso/callback', null, { query: { state: 'none' }, refusal: 'sso_failed' }],
    ]),
    ...as(['conductor'], ana, [
      ['GET /assignments'],
      ['GET /fares'],
      ['GET /cash-sessions/current'],
      ['GET /cash-sessions/:id', 'own', session],
      ['GET /cash-sessions/:id/movements', 'own', { ...session, query: { cursor: '' } }],
      ['GET /cash-sessions/:id/tickets', 'own', { ...session, query: { cursor: '', search: 'TK1' } }],
      ['GET /cash-sessions/:id/totals', 'own', session],
      ['GET /services/:id/tickets', 'own', { id: serviceId, query: { cursor: '' } }],
      ['POST /tickets', 'own', { body: ana.sale({ assignmentId }) }],
      ['POST /sale-attempts/:key/settle', null, { id: 'key' }],
      ['POST /tickets/:id/void', 'own', { id: ticket.id, body: { reason: 'Mistake' } }],
      ['POST /checks', null, { body: { id: 'scan', scannedPayload: ticket.qrPayload, assignmentId } }],
      [
        'ticket.check',
        'company',
        { payload: { scannedPayload: checked.qrPayload, result: 'valid', assignmentId } },
      ],
      ['cash.movement', 'own', { payload: { sessionId, type: 'in', amount: '1.00', note: '' } }],
      ['POST /cash-sessions/:id/close', 'own', { ...session, body: { countedClose: '1.00' } }],
      ['POST /cash-sessions', 'own', { body: { assignmentId, openingFloat: '1.00' } }],
    ]),
    ...as(['driver'], dev, [
      ['GET /shifts/current'],
      ['GET /missions'],
      ['GET /me/vehicle'],
      ['GET /me/file'],
      ['GET /schedule', null, { query: { week: '2030-06-01' } }],
      ['driver.availability', null, { payload: { availability: 'break' } }],
      ['mission.stage', 'own', { payload: { missionId, stage: 'en_route' } }],
      ['mission.note', 'own', { payload: { missionId, note: 'Late' } }],
      ['position.sample', 'own', { payload: { shiftId, lat: 1, lng: 2, accuracyM: 3 } }],
      ['shift.consent', 'own', { payload: { shiftId, trackingConsent: false } }],
      ['shift.end', 'own', { payload: { shiftId } }],
      ['shift.start', null, { payload: { trackingConsent: false } }],
    ]),
    ...as(['counter'], eva, [
      ['GET /bookings', null, { query: { day: '2030-06-01', status: 'booked', cursor: '' } }],
      ['GET /bookings/:id', 'company', { id: bookingId }],
      [
        'POST /bookings',
        'company',
        { body: { ...booking(3), customerName: '', customerPhone: '', customerEmail: '' } },
      ],
      ['POST /booking-attempts/:key/settle', null, { id: 'key' }],
      ['POST /bookings/:id/cancel', 'company', { id: spare.id }],
      ['GET /customers', null, { query: { search: 'e', cursor: '' } }],
      ['GET /customers/:id', 'company', customer],
      ['GET /customers/:id/contracts', 'company', customer],
      ['GET /customers/:id/payments', 'company', customer],
      [
        'POST /payments',
        'company',
        { body: { customerId, contractId: null, method: 'cash', amount: '5.00' } },
      ],
      ['POST /payment-attempts/:key/settle', null, { id: 'key' }],
      ['GET /register'],
      ['rental.checkOut', 'company', { payload: { ...handOver, vehicleId } }],
      ['rental.checkIn', 'company', { payload: handOver }],
    ]),
    ...as(['manager', 'counter'], max, [['GET /vehicles', null, { query: { cursor: '' } }]]),
    ...as(['manager'], max, [
      ['GET /alerts', null, { query: { cursor: '' } }],
      ['POST /alerts/:id/acknowledge', 'company', { id: alert.id }],
      ['GET /approvals', null, { query: { cursor: '' } }],
      [
        'POST /approvals/:id/decision',
        'company',
        { id: approval.id, body: { status: 'approved', reason: 'Fine' } },
      ],
    ]),
    ...as('user', max, [
      ['GET /me'],
      ['POST /sync', null, { body: { operations: [] } }],
      ['POST /auth/logout'],
    ]),
  ];
}

const encode = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed());

/** Makes an entry's call as a person, and gives `{status, code, body}`. `code` is that of any refusal or rejection. */
export async function makeCall(person, { name, id, query = {}, body, payload, operation, headers }) {
  if (!name.includes(' ')) {
    const reply = await person.call('POST', '/sync', {
      operations: [person.operation(name, payload, operation)],
    });
    return { ...reply, code: (reply.body.results?.[0] ?? reply.body).code };
  }
  const [method, pattern] = name.split(' ');
  const search = Object.entries(query).map(([key, value]) => `${key}=${encode(value)}`);
  const reply = await person.call(
    method,
    `${pattern.replace(/:\w+/, () => encode(id))}?${search.join('&')}`,
    body,
    headers,
  );
  return { ...reply, code: reply.body.code };
}
