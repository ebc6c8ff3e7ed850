import { createStore } from 'zustand/vanilla';
import { digestCode, readCode, recordedScan, writeCode } from '@fleet-ticketing/rules/ticketCode';
import { judge } from '@fleet-ticketing/rules/verdict';
import { UNNOTICED_MS } from '../api/connection.js';
import { cachedTicket } from './cachedTicket.js';
import { CHECK, firstUseIn, isAdmission, isUnanswered } from './scans.js';

/** How long a well-formed code that the cache lacks waits for the server. */
const UNCACHED_WAIT_MS = 3000;
const RECENT = 5;

function within(ms, promise, onLate) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(onLate()), ms);
    promise.then(resolve).finally(() => clearTimeout(timer));
  });
}

/**
 * Turns scans into verdicts, one at a time: the server's if it is quick, and otherwise the cache's.
 *
 * State: the `latest` scan, `{serial, at, number}` with `{result, ticket, unverified, offline}` once it is decided, or
 * `failure` if it could not be stored. The rest follows when that has been painted: the scan last `shown`, the `recent`
 * ones, and the number of `admitted` passengers.
 * @param {object} parts `painted` resolves when what was last changed is on screen
 */
export function createChecker({
  api,
  cache,
  queue,
  clock,
  connection,
  newId,
  painted,
  uncachedWaitMs = UNCACHED_WAIT_MS,
}) {
  const store = createStore(() => ({ latest: null, shown: null, recent: [], admitted: 0 }));
  let turn = Promise.resolve();
  let waiting = 0;
  let closed = false;
  /** The scan that reads "unverified" on screen while its answer may still come. */
  let lingering = null;

  function inTurn(step) {
    waiting += 1;
    const done = turn.then(step).finally(() => (waiting -= 1));
    turn = done.catch(() => {});
    return done;
  }

  const draw = ({ serial, at, number }, verdict) =>
    store.setState({ latest: { serial, at, number, ...verdict } });

  async function show(scan, verdict) {
    draw(scan, verdict);
    await painted();
    store.setState(({ latest, recent, admitted }) => ({
      shown: latest,
      recent: verdict.result
        ? [latest, ...recent.filter((old) => old.serial !== scan.serial)].slice(0, RECENT)
        : recent,
      admitted: admitted + (verdict.result === 'valid' ? verdict.ticket.quantity : 0),
    }));
  }

  const earlierScans = ({ id, scannedPayload }) =>
    queue.operations().filter((one) => one.payload.scannedPayload === scannedPayload && one.id !== id);

  /** The cache's verdict, with this phone's own admissions laid over it. */
  function judgeHere(scan, admission) {
    const cached = scan.code && cache.get(scan.number);
    if (!cached && admission) return { result: 'used', ticket: firstUseIn(admission), offline: true };
    if (!cached) return { result: 'unknown', unverified: Boolean(scan.code) };
    if (cached.digest !== digestCode(scan.code)) return { result: 'unknown' };
    const spent = admission && cached.status === 'valid';
    const ticket = spent ? { ...cached, ...firstUseIn(admission), status: 'used' } : cached;
    return { result: judge(ticket, scan.at), ticket, offline: true };
  }

  /** The scan as the queue holds it. */
  function recordOf({ scannedPayload, assignment, number }, { result, unverified }, note) {
    return {
      payload: { scannedPayload, result, assignmentId: assignment?.id },
      note: { number, routeName: assignment?.routeName, unverified, ...note },
    };
  }

  /** The server's answer, or null. An earlier lost reply may hold this ticket, so that scan goes first. */
  async function ask(scan) {
    const unsent = () => earlierScans(scan).some((one) => one.state === 'pending' && isUnanswered(one));
    if (unsent()) await queue.send();
    if (unsent()) return null;
    const { id, scannedPayload, assignment } = scan;
    return api.check({ id, scannedPayload, assignmentId: assignment?.id }).catch(() => null);
  }

  async function showAnswer(scan, answer) {
    const { result, ticketId } = answer;
    const facts =
      result === 'valid'
        ? { ...answer, usedAt: answer.at, usedRouteName: scan.assignment?.routeName }
        : answer;
    const ticket = ticketId && cachedTicket(ticketId, null, facts);
    // The server has this verdict already, so the passenger need not wait for the phone to record it too.
    await show(scan, { result, ticket });
    const record = recordOf(scan, { result }, { asked: true, answered: true });
    const saved = await queue.amend(scan.id, { ...record, state: 'confirmed', settledAt: clock.now() });
    // Storage still says that nothing was shown. A sync now keeps a restart from giving the ticket back.
    if (!saved) await queue.amend(scan.id, { state: 'pending' });
    if (ticket) cache.put([{ ...ticket, digest: digestCode(scan.code) }]);
    queue.release(scan.id);
  }

  function stopLingering() {
    if (lingering) queue.release(lingering.id);
    lingering = null;
  }

  function awaitLateAnswer(scan, asking) {
    lingering = scan;
    asking.then((answer) =>
      inTurn(async () => {
        if (lingering !== scan || closed) return;
        if (answer) await showAnswer(scan, answer);
        stopLingering();
      }),
    );
  }

  const enqueue = ({ id, at }, record, options) => queue.add({ id, at, kind: CHECK, ...record }, options);

  async function decideByAsking(scan, admission) {
    // Until a verdict is on screen the record says "unknown", so that a scan cut short by a kill admits nobody.
    const begun = Date.now();
    await enqueue(scan, recordOf(scan, { result: 'unknown', unverified: true }, { asked: true }), {
      hold: true,
    });
    const asking = ask(scan);
    const here = judgeHere(scan, admission);
    const showWait = setTimeout(draw, UNNOTICED_MS, scan);
    const patience = (here.unverified ? uncachedWaitMs : connection.quickMs) - (Date.now() - begun);
    const answer = await within(patience, asking, connection.markSlow);
    clearTimeout(showWait);
    // A 401 has put Sign-in on screen. Nobody saw a verdict, and the record rightly says so.
    if (closed) return undefined;
    if (answer) return showAnswer(scan, answer);
    if (here.unverified) awaitLateAnswer(scan, asking);
    else await queue.amend(scan.id, recordOf(scan, here, { asked: true }));
    await show(scan, here);
    if (!here.unverified) queue.release(scan.id);
  }

  async function decide(scan) {
    const admission = earlierScans(scan).filter(isAdmission).at(-1);
    const { linked, online, slow } = connection.store.getState();
    const askable = scan.code && admission?.state !== 'pending';
    if (askable && online && !slow) return decideByAsking(scan, admission);
    const here = judgeHere(scan, admission);
    if (askable && linked && here.unverified) return decideByAsking(scan, admission);
    await enqueue(scan, recordOf(scan, here));
    return show(scan, here);
  }

  return {
    store,
    isBusy: () => waiting > 0,

    /** Checks a scanned or typed text on the active assignment, and resolves to the scan as it was shown. */
    check: (text, assignment) =>
      inTurn(async () => {
        stopLingering();
        const code = readCode(text);
        const scannedPayload = code ? writeCode(code) : recordedScan(text);
        const serial = (store.getState().latest?.serial ?? 0) + 1;
        const scan = {
          id: newId(),
          serial,
          at: clock.now(),
          code,
          number: code?.number,
          scannedPayload,
          assignment,
        };
        await decide(scan).catch((failure) => show(scan, { failure }));
        return store.getState().latest;
      }),

    /** The verdict has left the screen, so no late answer may replace it. */
    leave: () => inTurn(stopLingering),
    close: () => (closed = true),
  };
}
