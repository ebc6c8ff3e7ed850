import { tidyCode } from '@fleet-ticketing/rules/ticketCode';

// A camera reports a held code again and again, with gaps of up to 620 ms in a browser.
const LEFT_VIEW_MS = 1400;
// Android reports only one of two codes in view, so a code can be there unreported while another is seen.
const HIDDEN_BY_ANOTHER_MS = 3000;
// With two codes in view, the first one's verdict stays this long before the second is taken.
const READING_MS = 1200;
const IN_VIEW_MS = 700;

/**
 * Decides which of a camera's reports are scans. A code counts once for as long as it stays in view.
 * @returns {(text: string, now: number, busy: boolean) => boolean} whether to check this report now
 */
export function createScanGate() {
  const lastSeen = new Map();
  let reportedAt = -Infinity;
  let taken = { text: null, at: -Infinity };

  return (text, now, busy) => {
    if (now - reportedAt > LEFT_VIEW_MS) lastSeen.clear();
    for (const [code, at] of lastSeen) if (now - at > HIDDEN_BY_ANOTHER_MS) lastSeen.delete(code);
    reportedAt = now;
    if (busy) taken.at = now;
    if (lastSeen.has(text)) {
      lastSeen.set(text, now);
      return false;
    }
    // A code that is not taken yet is not marked as seen, so a later report of it is.
    const crowded = now - lastSeen.get(taken.text) < IN_VIEW_MS && now - taken.at < READING_MS;
    if (busy || crowded) return false;
    lastSeen.set(text, now);
    taken = { text, at: now };
    return true;
  };
}

/** A hardware scanner can type the next code before the field has cleared. Of such a run, the last code is new. */
export function newestTyped(text) {
  const codes = tidyCode(text).split(/(?=TK\d+\.)/);
  return codes.length > 1 && codes.every((code) => /^TK\d+\./.test(code)) ? codes.at(-1) : text.trim();
}
