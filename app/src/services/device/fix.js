/** A position as the tracker takes it. Its age, unlike its time, is right even on a phone whose clock is wrong. */
export function fixOf({ coords, timestamp }) {
  const accuracyM = Math.max(coords.accuracy ?? 0, 0);
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, ageMs: Date.now() - timestamp };
}
