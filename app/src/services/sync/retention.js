const CONFIRMED_LIFE_MS = 24 * 3_600_000;
const CONFIRMED_PER_KIND = 100;

/**
 * The confirmed operations that have been visible for long enough. Pending and rejected ones are never among them.
 * @param {(operation: object) => boolean} isShown whether a screen still needs it to lay over an older copy
 */
export function outlived(operations, now, isShown) {
  const counts = new Map();
  return new Set(
    [...operations].reverse().filter((operation) => {
      const { state, kind, settledAt } = operation;
      if (state !== 'confirmed') return false;
      counts.set(kind, (counts.get(kind) ?? 0) + 1);
      return (
        counts.get(kind) > CONFIRMED_PER_KIND || (now - settledAt > CONFIRMED_LIFE_MS && !isShown(operation))
      );
    }),
  );
}
