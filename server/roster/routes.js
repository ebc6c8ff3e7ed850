import { writeAmount } from '#rules/money';
import { listAssignments } from './assignments.js';

async function listFares({ store, user }) {
  const rows = await store.db
    .selectFrom('fares')
    .select(['name', 'price', 'validMinutes'])
    .where('companyId', '=', user.companyId)
    .where('retiredAt', 'is', null)
    .orderBy('id')
    .execute();
  return { items: rows.map((fare) => ({ ...fare, price: writeAmount(fare.price) })) };
}

export const rosterRoutes = [
  {
    method: 'GET',
    url: '/assignments',
    access: ['conductor'],
    handle: async ({ store, user, now }) => ({ items: await listAssignments(store, user.id, now) }),
  },
  { method: 'GET', url: '/fares', access: ['conductor'], handle: listFares },
];
