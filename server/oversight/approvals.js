import { Refusal } from '#rules/refusal';
import { page } from '../db/paging.js';
import { found, rowId, wireId, wireTime } from '../http/wire.js';

/** Asks the company's managers for a decision. `facts` is what they need to make it. */
export function requestApproval({ db }, user, kind, refId, facts, at) {
  return db
    .insertInto('approvals')
    .values({
      companyId: user.companyId,
      kind,
      refId,
      facts: JSON.stringify(facts),
      at,
      status: 'pending',
      rank: 1,
    })
    .execute();
}

function approvalsOf({ db }, companyId) {
  return db
    .selectFrom('approvals')
    .leftJoin('users', 'users.id', 'approvals.decidedBy')
    .selectAll('approvals')
    .select('users.name as decider')
    .where('approvals.companyId', '=', companyId);
}

function showApproval(row) {
  return {
    id: wireId('approval', row.id),
    kind: row.kind,
    refId: row.refId,
    status: row.status,
    reason: row.reason,
    facts: JSON.parse(row.facts),
    at: wireTime(row.at),
    decidedBy: row.decider,
    decidedAt: wireTime(row.decidedAt),
  };
}

/** Pending ones first, then the decided, each newest first. */
export function listApprovals({ store, user: { companyId }, query: { cursor } }) {
  return page(
    approvalsOf(store, companyId),
    { table: 'approvals', by: 'rank', companyId, cursor },
    showApproval,
  );
}

export function decideApproval({ store, user, params, body, now }) {
  const id = rowId('approval', params.id);
  return store.write(async (tx) => {
    await tx.db
      .updateTable('approvals')
      .set({ status: body.status, rank: 0, reason: body.reason.trim(), decidedBy: user.id, decidedAt: now })
      .where((eb) => eb.and({ id, companyId: user.companyId, status: 'pending' }))
      .execute();
    const row = found(
      await approvalsOf(tx, user.companyId).where('approvals.id', '=', id).executeTakeFirst(),
    );
    if (row.status !== body.status || row.decidedBy !== user.id) throw new Refusal('already_decided');
    return showApproval(row);
  });
}
