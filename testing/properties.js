import fc from 'fast-check';

/** Asserts a property over generated values. The seed is fixed, so a failure repeats. */
export const forAll = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 500 });

export const anyText = fc.string({ unit: 'binary', maxLength: 40 });
