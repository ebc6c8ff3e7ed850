/**
 * The results of reads that were started at once, and so share one round trip. A failure is thrown only when all of
 * them have ended, so that none goes on after its transaction.
 */
export async function together(...reads) {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}
