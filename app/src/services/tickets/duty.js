const DAY_MS = 24 * 3_600_000;

/** The assignments that a conductor may be asked to work now: those that have begun, or begin within a day. */
export function assignmentsOfDay(assignments, now) {
  return assignments.filter(({ startsAt }) => Date.parse(startsAt) < now + DAY_MS);
}

/**
 * The active service's assignment: the one chosen, else one that covers now. Between slots it is the last that ended
 * during the open session (a bus runs late), else the session's own (the roster has changed), else the nearest.
 */
export function activeAssignment(assignments, chosenId, session, now) {
  const distance = ({ startsAt, endsAt }) =>
    Math.max(Date.parse(startsAt) - now, now - Date.parse(endsAt), 0);
  const covering = assignments.filter((assignment) => distance(assignment) === 0);
  const ended = assignments
    .filter(({ endsAt }) => session && endsAt > session.openedAt && Date.parse(endsAt) < now)
    .sort((a, b) => distance(a) - distance(b));
  return (
    assignments.find(({ id }) => id === chosenId) ??
    covering.find(({ id }) => id === session?.assignmentId) ??
    covering[0] ??
    ended[0] ??
    (session && { id: session.assignmentId, serviceId: session.serviceId, routeName: session.routeName }) ??
    [...assignments].sort((a, b) => distance(a) - distance(b))[0]
  );
}
