import { requireCompany } from '../companies/admin.js';
import { openStore } from '../db/store.js';
import { readSettings } from '../settings.js';

/** A command's action that gets the open store first, then Commander's arguments and options. */
export const withStore =
  (action) =>
  async (...given) => {
    const store = await openStore(readSettings().databaseUrl);
    try {
      await action(store, ...given);
    } finally {
      await store.close();
    }
  };

/** Gives a command the --company option, and an action that gets `{store, company}` first. */
export function forCompany(command, action) {
  return command.requiredOption('--company <product-number>', "the company's product number").action(
    withStore(async (store, ...given) => {
      await action({ store, company: await requireCompany(store, command.opts().company) }, ...given);
    }),
  );
}
