import { sql } from 'kysely';

// Times are milliseconds since 1970, money is cents, flags are 0 or 1, days are "YYYY-MM-DD", and lists and
// facts are JSON text: the forms that SQLite and PostgreSQL treat alike. A "?" after a type allows null.
const TABLES = {
  companies: {
    columns: `id, publicId text, productNumber text, name text, currency text, timeZone text, paymentMethods text,
      printingEnabled int, varianceThreshold int, ssoIssuer text?, ssoClientId text?, ssoClientSecret text?`,
    unique: ['publicId', 'productNumber'],
  },
  users: {
    columns: `id, companyId >companies, email text, name text, roles text, passwordHash text, disabledAt int?,
      availability text?, licenceNumber text?, licenceExpiresOn text?`,
    unique: ['companyId email'],
  },
  tokens: { columns: 'hash text, userId >users, expiresAt int', key: 'hash', indexes: ['userId'] },
  // Counters of failed sign-ins and look-ups, and marks of those that succeeded.
  tallies: { columns: 'key text, count int, expiresAt int', key: 'key', indexes: ['expiresAt'] },
  ssoSteps: { columns: 'hash text, facts text, expiresAt int', key: 'hash' },
  // The first outcome of each idempotency key and queued operation. The app's keys begin with the time, so with
  // the key first (here and in checks) all users' new rows share a page, and a commit has less to write.
  outcomes: {
    columns: 'userId int, scope text, key text, fingerprint text?, recordId int?, refusal text?',
    key: 'key userId scope',
  },
  fares: {
    columns: 'id, companyId >companies, name text, price int, validMinutes int, retiredAt int?',
    unique: ['companyId name'],
  },
  services: {
    columns: `id, companyId >companies, ref text?, route text, startsAt int, endsAt int, cancelled int,
      feedVersion int`,
    unique: ['companyId ref'],
    indexes: ['companyId startsAt'],
  },
  assignments: {
    columns: 'id, userId >users, serviceId >services, removedAt int?',
    unique: ['userId serviceId'],
    indexes: ['serviceId'],
  },
  cashSessions: {
    columns: `id, companyId >companies, userId >users, assignmentId >assignments, openingFloat int, openedAt int,
      countedClose int?, expectedClose int?, closedAt int?`,
    unique: ['userId where "closedAt" is null'],
  },
  // A ticket's id is the number in its code.
  tickets: {
    columns: `id, companyId int, sessionId >cashSessions, serviceId int, secret text, fareProduct text,
      quantity int, unitPrice int, paymentMethod text, status text, issuedAt int, validUntil int, version int,
      usedAt int?, usedServiceId int?, voidedAt int?, voidReason text?`,
    indexes: ['sessionId id', 'serviceId version validUntil'],
  },
  cashMovements: {
    columns:
      'id, sessionId >cashSessions, type text, amount int, note text, at int, ticketId int?, operationId text?',
    indexes: ['sessionId id'],
  },
  // "verdict" is the server's answer to POST /checks, and "shown" what the phone reported through a sync.
  // "usedAt" and "usedServiceId" are the earlier use that the answer named.
  checks: {
    columns: `id, companyId int, userId int, key text, scannedPayload text, ticketId int?, serviceId int?, at int,
      verdict text?, shown text?, conflict text?, usedAt int?, usedServiceId int?`,
    unique: ['key userId'],
    indexes: [`ticketId where "shown" = 'valid'`],
  },
  vehicles: {
    columns: `id, companyId >companies, plate text, model text, mileageKm int, status text, lat float?, lng float?,
      positionAt int?`,
    unique: ['companyId plate'],
  },
  // A vehicle's or a driver's. "alertedFor" is the expiry day about which managers have been told.
  documents: {
    columns: `id, companyId >companies, vehicleId >vehicles?, userId >users?, name text, expiresOn text?,
      alertedFor text?`,
    unique: ['vehicleId name', 'userId name'],
    indexes: ['companyId expiresOn'],
  },
  plannedShifts: {
    columns:
      'id, companyId >companies, userId >users, vehicleId >vehicles?, startsAt int, endsAt int, cancelled int',
    unique: ['userId startsAt'],
  },
  shifts: {
    columns: `id, companyId >companies, userId >users, operationId text, vehicleId >vehicles?, startedAt int,
      endedAt int?`,
    unique: ['userId operationId', 'userId where "endedAt" is null'],
    indexes: ['vehicleId where "endedAt" is null'],
  },
  // The stretches of a shift in which the driver agreed to be tracked.
  consents: { columns: 'id, shiftId >shifts, givenAt int, endedAt int?', indexes: ['shiftId'] },
  positionSamples: { columns: 'id, shiftId >shifts, lat float, lng float, accuracyM float, at int' },
  missions: {
    columns: `id, companyId >companies, ref text, driverId >users, vehicleId >vehicles, stage text, scheduledAt int,
      pickupLabel text, pickupLat float, pickupLng float, dropoffLabel text, dropoffLat float, dropoffLng float`,
    unique: ['companyId ref'],
    indexes: ['driverId scheduledAt'],
  },
  missionNotes: {
    columns: 'id, missionId >missions, operationId text, note text, at int',
    indexes: ['missionId'],
  },
  // "searchText" is the name and reference without case or accents, which the two databases fold differently.
  customers: {
    columns: 'id, companyId >companies, reference text, name text, phone text, email text, searchText text',
    unique: ['companyId reference'],
    indexes: ['companyId searchText id'],
  },
  bookings: {
    columns: `id, companyId >companies, customerId >customers, vehicleId >vehicles?, pickupAt int, returnAt int,
      status text`,
    indexes: ['companyId pickupAt', 'companyId status pickupAt', 'vehicleId status', 'customerId'],
  },
  contracts: {
    columns: `id, bookingId >bookings, startMileageKm int, fuelOut int, damageOut text, startedAt int,
      endMileageKm int?, fuelIn int?, damageIn text?, endedAt int?`,
    unique: ['bookingId'],
  },
  payments: {
    columns: `id, companyId >companies, userId >users, customerId >customers, contractId >contracts?, method text,
      amount int, at int`,
    indexes: ['customerId', 'userId at'],
  },
  // Alerts and approvals are listed by "rank", which falls to 0 once they have been dealt with.
  alerts: {
    columns: `id, companyId >companies, vehicleId >vehicles?, kind text, rank int, facts text, at int,
      acknowledgedBy >users?, acknowledgedAt int?`,
    indexes: ['companyId rank id'],
  },
  approvals: {
    columns: `id, companyId >companies, kind text, refId text, facts text, at int, status text, rank int,
      reason text?, decidedBy >users?, decidedAt int?`,
    indexes: ['companyId rank id'],
  },
};

const TYPES = { int: 'bigint', float: 'double precision', text: 'text' };

function addColumn(table, definition, dialect) {
  if (definition === 'id') {
    return table.addColumn('id', dialect === 'sqlite' ? 'integer' : 'bigserial', (column) =>
      column.primaryKey(),
    );
  }
  const [, name, points, type, optional] = /^(\w+) (>?)(\w+)(\??)$/.exec(definition);
  return table.addColumn(name, points ? 'bigint' : TYPES[type], (column) => {
    const linked = points ? column.references(`${type}.id`) : column;
    return optional ? linked : linked.notNull();
  });
}

function createIndex(db, table, definition, unique) {
  const [list, condition] = definition.split(' where ');
  const columns = list.split(' ');
  let index = db.schema
    .createIndex([table, ...columns, 'index'].join('_'))
    .on(table)
    .columns(columns);
  if (unique) index = index.unique();
  return (condition ? index.where(sql.raw(condition)) : index).execute();
}

export const initialSchema = (dialect) => ({
  async up(db) {
    for (const [name, { columns, key, unique = [], indexes = [] }] of Object.entries(TABLES)) {
      let table = db.schema.createTable(name);
      for (const column of columns.split(/,\s+/)) table = addColumn(table, column, dialect);
      if (key) table = table.addPrimaryKeyConstraint(`${name}_key`, key.split(' '));
      if (key && dialect === 'sqlite') table = table.modifyEnd(sql`without rowid`);
      await table.execute();
      for (const index of unique) await createIndex(db, name, index, true);
      for (const index of indexes) await createIndex(db, name, index, false);
    }
  },
});
