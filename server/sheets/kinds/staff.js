import { ROLES } from '#rules/schemas';
import { hashPassword, passwordMatches, randomPassword } from '../../auth/passwords.js';
import { revokeTokensOf } from '../../auth/tokens.js';
import * as cell from '../cells.js';
import { upsertAll } from '../saving.js';
import { ofCompany } from './common.js';

export const staff = {
  columns: {
    email: cell.email,
    name: cell.name,
    roles: cell.list(cell.choice(ROLES)),
    password: cell.optional(cell.text(1024)),
  },
  key: (row) => row.email,

  async prepare(rows, { staff: stored, passwords, progress }) {
    let done = 0;
    const hashOne = async (row) => {
      const account = stored.get(row.email);
      if (!account && !row.password) {
        row.password = randomPassword();
        passwords.push({ email: row.email, password: row.password });
      }
      const kept = account && (!row.password || (await passwordMatches(row.password, account.passwordHash)));
      if (!kept) row.passwordHash = await hashPassword(row.password);
      progress?.('Hashing passwords', ++done, rows.length);
    };
    await Promise.all(rows.map(hashOne));
  },

  async save(tx, rows, { company, staff: stored }) {
    const user = ({ email, name, roles, passwordHash }) => ({
      companyId: company.id,
      email,
      name,
      roles: JSON.stringify(roles),
      passwordHash,
    });
    const users = { table: 'users', key: ['companyId', 'email'], defaults: { passwordHash: '' } };
    const renewed = rows.filter((row) => row.passwordHash);
    await upsertAll(tx, users, renewed.map(user));
    await upsertAll(tx, users, rows.filter((row) => !row.passwordHash).map(user));
    for (const { email } of renewed) if (stored.has(email)) await revokeTokensOf(tx, stored.get(email).id);
  },

  table: 'users',
  select: ofCompany('users'),
  lines: (rows) => rows.map((row) => [row.email, row.name, JSON.parse(row.roles).join(' '), '']),
};
