import { hash } from 'node:crypto';
import { id } from '#rules/fields';
import { Refusal } from '#rules/refusal';
import { together } from '../db/together.js';
import { checked } from '../http/input.js';
import { keepOutcome, outcomeOf, recallOutcome } from './outcomes.js';

/**
 * The two routes of something that must be made exactly once: the POST that makes it under an Idempotency-Key,
 * and `/<scope>-attempts/:key/settle`, which says what became of a key and closes it for good.
 *
 * @param {object} kind
 * @param {(body: object) => unknown[]} kind.essence the values that make two requests the same one
 * @param {(tx: object, call: object) => Promise<object>} kind.draft what would be made. It may refuse, and only reads
 * @param {(tx: object, draft: object, call: object) => Promise<{id: number, record: object}>} kind.create never refuses
 * @param {(tx: object, call: object, id: number) => Promise<object>} kind.read the record as it stands now
 */
export function attemptRoutes({ scope, name, url, access, body, essence, draft, create, read }) {
  async function createOnce(tx, call, key) {
    const attempt = { userId: call.user.id, scope, key };
    const fingerprint = hash('sha256', JSON.stringify(essence(call.body)), 'base64url').slice(0, 16);
    const [first, drafted] = await together(recallOutcome(tx, attempt), outcomeOf(draft(tx, call)));
    if (first?.fingerprint && first.fingerprint !== fingerprint) return new Refusal('key_reused');
    if (first) return first.refusal ?? read(tx, call, first.recordId);

    const { result, refusal } = drafted;
    const made = result && (await create(tx, result, call));
    await keepOutcome(tx, attempt, { fingerprint, recordId: made?.id, refusal });
    return refusal ?? made.record;
  }

  async function post(call) {
    const key = call.request.headers['idempotency-key'];
    if (key !== undefined) checked(id, key, 'Idempotency-Key');
    const answer = await call.store.write(async (tx) => {
      await tx.lock('user', call.user.id);
      return key ? createOnce(tx, call, key) : (await create(tx, await draft(tx, call), call)).record;
    });
    // A refusal is an outcome too, so it is thrown only after it has been committed.
    if (answer instanceof Refusal) throw answer;
    return answer;
  }

  function settle(call) {
    const attempt = { userId: call.user.id, scope, key: checked(id, call.params.key, 'key') };
    return call.store.write(async (tx) => {
      await tx.lock('user', call.user.id);
      const first = await recallOutcome(tx, attempt);
      if (first?.recordId) return { [name]: await read(tx, call, first.recordId) };
      await keepOutcome(tx, attempt, { refusal: new Refusal('attempt_settled') });
      return { [name]: null };
    });
  }

  return [
    { method: 'POST', url, access, body, status: 201, handle: post },
    { method: 'POST', url: `/${scope}-attempts/:key/settle`, access, handle: settle },
  ];
}
