import { Refusal } from '#rules/refusal';
import { columns, prepared } from '../db/prepared.js';

const selectOutcome = prepared((db, $) =>
  db
    .selectFrom('outcomes')
    .select(['fingerprint', 'recordId', 'refusal'])
    .where((eb) => eb.and(columns($, 'userId', 'scope', 'key'))),
);

const upsertOutcome = prepared((db, $) =>
  db
    .insertInto('outcomes')
    .values(columns($, 'userId', 'scope', 'key', 'fingerprint', 'recordId', 'refusal'))
    .onConflict((row) =>
      row.columns(['key', 'userId', 'scope']).doUpdateSet(columns($, 'fingerprint', 'refusal')),
    ),
);

// The caller of each function here holds the user's lock.

/** The first outcome of `{userId, scope, key}`: `{fingerprint, recordId, refusal}`, or undefined if it is new. */
export async function recallOutcome(tx, attempt) {
  const row = await selectOutcome(tx, attempt);
  return row && { ...row, refusal: row.refusal && new Refusal(...JSON.parse(row.refusal)) };
}

export function keepOutcome(tx, { userId, scope, key }, { fingerprint, recordId, refusal }) {
  const stored = refusal && JSON.stringify(refusal.facts ? [refusal.code, refusal.facts] : [refusal.code]);
  return upsertOutcome(tx, { userId, scope, key, fingerprint, recordId, refusal: stored });
}

/** What came of some work: `{result}` or `{refusal}`. A fault is no outcome, and is thrown. */
export async function outcomeOf(work) {
  try {
    return { result: await work };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
