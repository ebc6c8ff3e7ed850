import { activeAssignment, assignmentsOfDay } from '../../services/tickets/duty.js';
import { useCachedRead } from '../useCachedRead.js';
import { useNow } from '../useNow.js';
import { usePreference } from '../usePreference.js';

/** Where a conductor stands: the day's assignments, the active one, and the open session (null if there is none). */
export function useDuty(options) {
  const roster = useCachedRead('assignments', undefined, options);
  const current = useCachedRead('session', undefined, options);
  const [chosenId, choose] = usePreference('assignmentId');
  const now = useNow();
  const session = current.data?.session;
  const assignments = assignmentsOfDay(roster.data?.items ?? [], now);
  return {
    roster,
    current,
    session,
    assignments,
    now,
    choose,
    active: activeAssignment(assignments, chosenId, session, now),
  };
}
