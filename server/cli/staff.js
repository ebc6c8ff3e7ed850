import { parseAmount } from '#rules/money';
import { tidyEmail } from '../auth/accounts.js';
import { hashPassword, randomPassword } from '../auth/passwords.js';
import { revokeTokensOf } from '../auth/tokens.js';
import { closeSession, openSessionOf, showSession } from '../cash/sessions.js';
import { forCompany } from './actions.js';

async function requireUser({ store, company }, email) {
  const user = await store.db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and({ companyId: company.id, email: tidyEmail(email) }))
    .executeTakeFirst();
  if (!user) throw new Error(`${company.name} has no account for ${email}`);
  return user;
}

/** Changes an account and ends its sign-ins. */
async function signOutWith(target, email, changes) {
  const { id } = await requireUser(target, email);
  await target.store.write(async (tx) => {
    if (changes) await tx.db.updateTable('users').set(changes).where('id', '=', id).execute();
    await revokeTokensOf(tx, id);
  });
}

async function resetPassword(target, email) {
  const password = randomPassword();
  await signOutWith(target, email, { passwordHash: await hashPassword(password) });
  console.log(password);
}

async function signOut(target, email) {
  await signOutWith(target, email);
  console.log(`${email} is signed out everywhere.`);
}

async function disable(target, email) {
  await signOutWith(target, email, { disabledAt: Date.now() });
  console.log(`${email} is signed out and cannot sign in.`);
}

async function enable(target, email) {
  const { id } = await requireUser(target, email);
  await target.store.write(({ db }) =>
    db.updateTable('users').set({ disabledAt: null }).where('id', '=', id).execute(),
  );
  console.log(`${email} can sign in.`);
}

async function closeFor(target, email, { counted }) {
  const countedClose = parseAmount(counted);
  if (countedClose === null) throw new Error(`"${counted}" is not an amount, like 60.00`);
  const user = await requireUser(target, email);
  const closed = await target.store.write(async (tx) => {
    await tx.lock('user', user.id);
    const session = await openSessionOf(tx, user.id);
    if (!session) throw new Error(`${email} has no open session`);
    return showSession(tx, await closeSession(tx, user, session, countedClose, Date.now()));
  });
  console.log(
    `Closed ${closed.id}: expected ${closed.expectedClose}, counted ${closed.countedClose}, variance ${closed.variance}.`,
  );
}

export function addStaffCommands(program) {
  const user = program.command('user').description('reset, sign out, disable and enable accounts');
  forCompany(
    user.command('reset-password <email>').description('print a new password, and end all sign-ins'),
    resetPassword,
  );
  forCompany(
    user.command('sign-out <email>').description('end all sign-ins, as after a lost phone'),
    signOut,
  );
  forCompany(user.command('disable <email>').description('end all sign-ins and refuse new ones'), disable);
  forCompany(user.command('enable <email>').description('let a disabled account sign in again'), enable);
  forCompany(
    program
      .command('session')
      .description("close an absent conductor's cash session")
      .command('close <email>')
      .description("close a conductor's open session")
      .requiredOption('--counted <amount>', 'the cash that the drawer holds'),
    closeFor,
  );
}
