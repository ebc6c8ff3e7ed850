import { Refusal } from './refusal.js';

/** The Refusal for a check-in whose mileage is below the check-out's, or null. */
export function mileageObstacle(startMileageKm, endMileageKm) {
  return endMileageKm < startMileageKm ? new Refusal('mileage_too_low', { least: startMileageKm }) : null;
}
