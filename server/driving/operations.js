import { Refusal } from '#rules/refusal';
import * as schemas from '#rules/schemas';
import { nextStage } from '#rules/stages';
import { columns, prepared } from '../db/prepared.js';
import { raiseAlert } from '../oversight/alerts.js';
import { ownMission, UNDER_WAY } from './missions.js';
import { openShiftOf, ownShift, standingConsent, vehicleIdAt } from './shifts.js';

async function setConsent(tx, shiftId, wanted, at) {
  const standing = await standingConsent(tx, shiftId);
  if (wanted && !standing) await tx.db.insertInto('consents').values({ shiftId, givenAt: at }).execute();
  if (!wanted && standing)
    await tx.db.updateTable('consents').set({ endedAt: at }).where('id', '=', standing.id).execute();
}

async function startShift(tx, { user, id, at, payload }) {
  if (await openShiftOf(tx, user.id)) throw new Refusal('shift_already_open');
  const vehicleId = await vehicleIdAt(tx, user, at);
  const shift = await tx.db
    .insertInto('shifts')
    .values({ companyId: user.companyId, userId: user.id, operationId: id, vehicleId, startedAt: at })
    .returning('id')
    .executeTakeFirst();
  await setConsent(tx, shift.id, payload.trackingConsent, at);
}

async function endShift(tx, { user, at, payload }) {
  const shift = await ownShift(tx, user, payload.shiftId);
  if (shift.endedAt !== null) return;
  const endedAt = Math.max(at, shift.startedAt);
  await tx.db.updateTable('shifts').set({ endedAt }).where('id', '=', shift.id).execute();
  await setConsent(tx, shift.id, false, endedAt);
}

async function changeConsent(tx, { user, at, payload }) {
  const shift = await ownShift(tx, user, payload.shiftId);
  if (shift.endedAt !== null && payload.trackingConsent) throw new Refusal('shift_ended');
  await setConsent(tx, shift.id, payload.trackingConsent, Math.max(at, shift.startedAt));
}

async function changeAvailability({ db }, { user, payload: { availability } }) {
  await db.updateTable('users').set({ availability }).where('id', '=', user.id).execute();
}

async function changeStage(tx, { user, payload: { missionId, stage } }) {
  // An import may be cancelling the mission.
  await tx.lock('company', user.companyId);
  const mission = await ownMission(tx, user, missionId);
  if (mission.stage === 'cancelled') throw new Refusal('mission_cancelled');
  if (nextStage(mission.stage) !== stage) throw new Refusal('stage_out_of_order');
  await tx.db.updateTable('missions').set({ stage }).where('id', '=', mission.id).execute();
  const shift = UNDER_WAY.includes(stage) && (await openShiftOf(tx, user.id));
  if (shift)
    await tx.db
      .updateTable('shifts')
      .set({ vehicleId: mission.vehicleId })
      .where('id', '=', shift.id)
      .execute();
}

async function addNote(tx, { user, id, at, payload }) {
  const { id: missionId, ref, vehicleId } = await ownMission(tx, user, payload.missionId);
  const note = payload.note.trim();
  await tx.db.insertInto('missionNotes').values({ missionId, operationId: id, note, at }).execute();
  await raiseAlert(tx, user, 'mission_issue', { vehicleId, mission: ref, note }, at);
}

const selectConsentAt = prepared((db, $) =>
  db
    .selectFrom('consents')
    .select('id')
    .where('shiftId', '=', $.shiftId)
    .where('givenAt', '<=', $.at)
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>=', $.at)),
);

const insertSample = prepared((db, $) =>
  db.insertInto('positionSamples').values(columns($, 'shiftId', 'lat', 'lng', 'accuracyM', 'at')),
);

const moveVehicle = prepared((db, $) =>
  db
    .updateTable('vehicles')
    .set({ lat: $.lat, lng: $.lng, positionAt: $.at })
    .where('id', '=', $.vehicleId)
    .where((eb) => eb('positionAt', 'is', null).or('positionAt', '<=', $.at)),
);

async function addSample(tx, { user, at, payload: { shiftId, lat, lng, accuracyM } }) {
  const shift = await ownShift(tx, user, shiftId);
  const sample = { shiftId: shift.id, vehicleId: shift.vehicleId, lat, lng, accuracyM, at };
  if (!(await selectConsentAt(tx, sample))) throw new Refusal('no_consent');
  await insertSample(tx, sample);
  await moveVehicle(tx, sample);
}

const role = 'driver';

export const drivingOperations = {
  'shift.start': { role, schema: schemas.shiftStart, apply: startShift },
  'shift.end': { role, schema: schemas.shiftEnd, apply: endShift },
  'shift.consent': { role, schema: schemas.consentChange, apply: changeConsent },
  'driver.availability': { role, schema: schemas.availabilityChange, apply: changeAvailability },
  'mission.stage': { role, schema: schemas.stageChange, apply: changeStage },
  'mission.note': { role, schema: schemas.missionNote, apply: addNote },
  'position.sample': { role, schema: schemas.positionSample, apply: addSample },
};
