const EVERY_MS = 30_000;
const EVERY_METRES = 50;
// A parked vehicle's fix wanders by a few metres.
const MOVING_METRES = 10;
const METRES_PER_DEGREE = 111_195;

/** The distance between two near points, for which the Earth is flat enough. */
function metresBetween(a, b) {
  const east = (((b.lng - a.lng + 540) % 360) - 180) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(b.lat - a.lat, east) * METRES_PER_DEGREE;
}

/** "Every 30 s or 50 m while moving". Neither Android nor iOS can be asked for that, so their fixes are thinned. */
export function isSampleDue(last, fix) {
  if (!last) return true;
  const metres = metresBetween(last, fix);
  return metres >= EVERY_METRES || (metres >= MOVING_METRES && fix.at - last.at >= EVERY_MS);
}
