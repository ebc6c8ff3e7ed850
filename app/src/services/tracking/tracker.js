import { createStore } from 'zustand/vanilla';
import { isSampleDue } from '@fleet-ticketing/rules/tracking';
import { BLANKS, overlay } from '../sync/overlays.js';

const round = (value, places) => Number(value.toFixed(places));

/**
 * Runs location updates exactly while this phone knows of an open shift with consent, offline too.
 * State: `status` is "off", "on", or "blocked" where consent stands but the phone gives no positions.
 * @param {object} parts `location` is the device adapter
 */
export function createTracker({ location, reads, queue, clock }) {
  const store = createStore(() => ({ status: 'off' }));
  let following;
  let last = null;
  let switching = Promise.resolve();
  let closed = false;

  function consentingShift() {
    const copy = reads.peek('shift') ?? { body: BLANKS.shift, askedAt: 0 };
    const { shift } = overlay('shift', undefined, copy, queue.operations());
    return !closed && shift?.trackingConsent ? shift : null;
  }

  async function switchUpdates() {
    if (!consentingShift()) return location.stop();
    const started = await location.start(record).catch(() => false);
    if (consentingShift()) store.setState({ status: started ? 'on' : 'blocked' });
  }

  /** Brings the phone's location updates in line with the shift. */
  function reconcile() {
    if (!consentingShift()) store.setState({ status: 'off' });
    // If a stop fails, the next fix finds no consent and stops again.
    return (switching = switching.then(switchUpdates).catch(() => {}));
  }

  function onChange() {
    const shiftId = consentingShift()?.id ?? null;
    if (shiftId === following) return;
    following = shiftId;
    last = null;
    reconcile();
  }

  /** Queues the fixes that are due. Each is `{lat, lng, accuracyM, ageMs}`. */
  async function record(fixes) {
    const shift = consentingShift();
    if (!shift) return reconcile();
    const samples = [];
    for (const { lat, lng, accuracyM, ageMs } of fixes) {
      const fix = { lat, lng, at: Math.round(clock.now() - Math.max(ageMs, 0)) };
      // The phone may hand over a fix that it took before the driver agreed.
      if (fix.at < Date.parse(shift.consentedAt) || !isSampleDue(last, fix)) continue;
      last = fix;
      const payload = {
        shiftId: shift.id,
        lat: round(lat, 6),
        lng: round(lng, 6),
        accuracyM: round(accuracyM, 0),
      };
      samples.push({ kind: 'position.sample', at: fix.at, payload });
    }
    // No screen waits on this write. The queue's state tells the driver if storage refuses it.
    if (samples.length > 0) await queue.addAll(samples).catch(() => {});
  }

  return {
    store,
    record,
    reconcile,
    start() {
      queue.store.subscribe(onChange);
      reads.client.getQueryCache().subscribe(({ query }) => query.queryKey[0] === 'shift' && onChange());
      onChange();
    },
    close() {
      closed = true;
      return reconcile();
    },
  };
}
