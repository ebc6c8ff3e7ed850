/** The largest movement, payment, fare or sale total, in cents. */
export const MAX_AMOUNT = 1_000_000;

const PLAIN = /^(\d{0,9})(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s'])\d{3}(?:\2\d{3})?)(?:(?!\2)[.,](\d{1,2}))?$/;

/**
 * Reads an amount as people type it: "123,4", "2.50", "1 200,00", "1,200.00".
 * "1,200" could be either 1.20 or 1200, so it is refused.
 * @returns {number | null} whole cents, or null if the text is not an amount
 */
export function parseAmount(text) {
  if (typeof text !== 'string') return null;
  const typed = text.trim();
  const plain = PLAIN.exec(typed);
  if (plain) return plain[1] || plain[2] ? toCents(plain[1], plain[2]) : null;
  const grouped = GROUPED.exec(typed);
  if (!grouped || /^\d+[.,]\d{3}$/.test(typed)) return null;
  return toCents(grouped[1].replace(/\D/g, ''), grouped[3]);
}

function toCents(units, fraction = '') {
  return Number(units) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Writes cents in the wire form: "2.50", "-10.00". */
export function writeAmount(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** The inverse of writeAmount, for amounts that the server wrote. */
export function readAmount(wire) {
  return Number(wire.replace('.', ''));
}

/** Whether cents may be moved, paid or charged at once. */
export function isPayable(cents) {
  return cents > 0 && cents <= MAX_AMOUNT;
}
