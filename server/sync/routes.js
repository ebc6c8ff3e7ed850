import { shape } from '#rules/fields';
import { Refusal } from '#rules/refusal';
import { operation as operationSchema } from '#rules/schemas';
import { MAX_SYNC_BATCH } from '#rules/sync';
import { requireRole } from '../http/api.js';
import { checked, malformed } from '../http/input.js';
import { raiseAlert } from '../oversight/alerts.js';
import { operationKinds } from './kinds.js';
import { keepOutcome, outcomeOf, recallOutcome } from './outcomes.js';

/** Applies a new operation, and gives the refusal that rejects it, if any. */
async function apply(tx, user, operation, now) {
  let alert;
  const applying = tx.savepoint(() => {
    const { id, kind: name, createdAt } = checked(operationSchema, operation, 'operation');
    const kind = operationKinds.get(name);
    if (!kind) throw new Refusal('unknown_kind');
    const payload = checked(kind.schema, operation.payload, 'payload');
    alert = kind.alert?.(payload);
    requireRole(user, [kind.role]);
    return kind.apply(tx, { user, id, payload, at: Math.min(Date.parse(createdAt), now) });
  });
  const { result, refusal: thrown } = await outcomeOf(applying);
  const refusal = result instanceof Refusal ? result : thrown;
  if (refusal && alert) await raiseAlert(tx, user, alert[0], { ...alert[1], refusal }, now);
  return refusal;
}

async function applyOnce(tx, user, operation, now) {
  const attempt = { userId: user.id, scope: 'operation', key: operation?.id };
  if (!operationSchema.fields.id.isValidSync(attempt.key, { strict: true }))
    return malformed('id', 'required');
  const first = await recallOutcome(tx, attempt);
  if (first) return first.refusal;
  const refusal = await apply(tx, user, operation, now);
  await keepOutcome(tx, attempt, { refusal });
  return refusal;
}

function sync({ store, user, body: { operations }, now }) {
  if (!Array.isArray(operations)) throw malformed('operations', 'wrong_type');
  if (operations.length > MAX_SYNC_BATCH)
    throw new Refusal('too_large', { limit: `${MAX_SYNC_BATCH} operations` });
  return store.write(async (tx) => {
    await tx.lock('user', user.id);
    const results = [];
    for (const operation of operations) {
      const id = typeof operation?.id === 'string' ? operation.id : null;
      const refusal = await applyOnce(tx, user, operation, now);
      results.push(
        refusal
          ? { id, state: 'rejected', code: refusal.code, reason: refusal.message, facts: refusal.facts }
          : { id, state: 'confirmed' },
      );
    }
    return { results };
  });
}

export const syncRoutes = [
  { method: 'POST', url: '/sync', access: 'user', body: shape({}), bodyLimit: 2 * 1024 * 1024, handle: sync },
];
