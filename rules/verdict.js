export const VERDICTS = ['valid', 'used', 'expired', 'unknown'];

/** How long after its expiry a ticket is still fed to phones and cached, so that it reads Expired. */
export const KEPT_AFTER_EXPIRY_MS = 24 * 3_600_000;

/** A void later than this after the sale raises an alert. */
export const LATE_VOID_MS = 5 * 60_000;

/**
 * The verdict on a scan, on the phone and on the server alike.
 * @param {{status: string, validUntil: number} | undefined} ticket the ticket whose secret matched, if any
 * @param {number} at the time of the scan
 */
export function judge(ticket, at) {
  if (!ticket) return 'unknown';
  if (ticket.status === 'voided' || ticket.status === 'expired' || at > ticket.validUntil) return 'expired';
  return ticket.status;
}

/** A ticket's status in lists. Unlike a verdict, a used ticket stays used after its time. */
export function statusAt({ status, validUntil }, at) {
  return status === 'valid' && at > validUntil ? 'expired' : status;
}

/** Why a ticket cannot be voided, as a refusal code, or null if it can. */
export function voidObstacle(ticket, at) {
  const status = statusAt(ticket, at);
  return status === 'valid' ? null : `ticket_${status}`;
}

/**
 * What follows when the server learns which verdict a phone showed.
 * @param {object} check
 * @param {string} check.shown the verdict on the phone's screen
 * @param {boolean} check.consumed whether this very check has already used the ticket up
 * @param {string} check.verdict the server's verdict on the ticket as it now stands, at the time of the scan
 * @returns {'nothing' | 'consume' | 'release' | 'conflict'}
 */
export function reconcile({ shown, consumed, verdict }) {
  if (shown !== 'valid') return consumed ? 'release' : 'nothing';
  if (consumed) return 'nothing';
  return verdict === 'valid' ? 'consume' : 'conflict';
}
