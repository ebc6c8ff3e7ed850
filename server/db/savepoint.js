/** Runs work inside a transaction, and undoes only that work if it throws. */
export async function withSavepoint(tx, work) {
  tx.send('savepoint step');
  try {
    const result = await work(tx);
    tx.send('release savepoint step');
    return result;
  } catch (error) {
    try {
      await tx.run('rollback to savepoint step');
      tx.send('release savepoint step');
    } catch (lost) {
      // The transaction is gone. A fault that caused this says more than its consequence; a refusal does not.
      throw error instanceof Error ? error : lost;
    }
    throw error;
  }
}
