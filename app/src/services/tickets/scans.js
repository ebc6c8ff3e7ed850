// A scan in the queue is a "ticket.check" whose `note` holds what stays on the phone: the ticket's `number`,
// whether the server was `asked` at the time and `answered` on screen, and the `routeName` where it was made.

export const CHECK = 'ticket.check';

/** A scan on which this phone let a passenger board. */
export const isAdmission = ({ kind, payload }) => kind === CHECK && payload.result === 'valid';

/** A scan that may have reached the server, though the screen has shown no Valid and no answer for it. */
export const isUnanswered = (scan) =>
  scan.kind === CHECK && scan.note.asked && !scan.note.answered && !isAdmission(scan);

/** When and where an admission used its ticket. */
export const firstUseIn = ({ createdAt, note }) => ({
  usedAt: Date.parse(createdAt),
  usedRouteName: note.routeName ?? null,
});
