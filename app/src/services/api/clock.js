const KEY = 'clockOffset';
// A smaller difference is the reply's own travel, and following it would make the time jitter.
const TOLERANCE_MS = 250;

/** The server's time, told by the phone's clock and its last known offset. */
export function createClock(shelf, deviceNow = Date.now) {
  let offset = 0;
  return {
    now: () => deviceNow() + offset,
    async load() {
      offset = (await shelf.get(KEY)) ?? 0;
    },
    /** @param {number} took the round trip, during which the server read its clock */
    correct(serverTime, took) {
      const measured = Math.round(serverTime + took / 2 - deviceNow());
      if (took < 0 || Math.abs(measured - offset) <= took / 2 + TOLERANCE_MS) return;
      offset = measured;
      // The next reply gives it again, so a failed write loses nothing.
      shelf.set(KEY, offset).catch(() => {});
    },
  };
}
