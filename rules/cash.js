/** The one payment method that passes through the drawer. */
export const CASH = 'cash';

const DIRECTION = { in: 1, sale: 1, out: -1, refund: -1 };
const NOTES = [100, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000, 100_000];

/** What a movement does to the drawer, in signed cents. */
export function drawerChange({ type, amount }) {
  return DIRECTION[type] * amount;
}

/** What the drawer should hold: the float, plus ins and sales, less outs and refunds. */
export function drawerBalance(openingFloat, movements) {
  return movements.reduce((sum, movement) => sum + drawerChange(movement), openingFloat);
}

/** Whether a manager must look at a variance. One exactly at the threshold passes. */
export function needsApproval(variance, threshold) {
  return Math.abs(variance) > threshold;
}

/** Up to four round amounts above a total, which a passenger is likely to hand over. */
export function likelyTenders(total) {
  const amounts = NOTES.map((note) => Math.ceil(total / note) * note);
  const likely = amounts.filter((amount) => amount > total && amount <= Math.max(total * 5, 2000));
  return [...new Set(likely)].sort((a, b) => a - b).slice(0, 4);
}
