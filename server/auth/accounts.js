import { findCompany, showCompany } from '../companies/companies.js';
import { wireId } from '../http/wire.js';
import { listAssignments } from '../roster/assignments.js';

/** E-mails are stored in lower case and may be typed in any. */
export const tidyEmail = (typed) => typed.trim().toLowerCase();

/** An account that may sign in, by its company's public id and its e-mail. */
export function findAccount({ db }, publicCompanyId, email) {
  return db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['users.id', 'passwordHash'])
    .where('publicId', '=', publicCompanyId)
    .where('email', '=', tidyEmail(email))
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
}

/** What the app needs to know of who is signed in: `{user, company}`. */
export async function describeAccount(store, userId, now) {
  const user = await store.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  const company = showCompany(await findCompany(store, 'id', user.companyId));
  const assignments = await listAssignments(store, userId, now);
  return {
    user: {
      id: wireId('user', user.id),
      companyId: company.id,
      displayName: user.name,
      email: user.email,
      roles: JSON.parse(user.roles),
      assignments: assignments.map((assignment) => assignment.id),
    },
    company,
  };
}
