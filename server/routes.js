import { authRoutes } from './auth/routes.js';
import { ssoRoutes } from './auth/sso.js';
import { cashRoutes } from './cash/routes.js';
import { checkRoutes } from './checks/routes.js';
import { drivingRoutes } from './driving/routes.js';
import { oversightRoutes } from './oversight/routes.js';
import { rentalRoutes } from './rentals/routes.js';
import { rosterRoutes } from './roster/routes.js';
import { syncRoutes } from './sync/routes.js';
import { ticketRoutes } from './tickets/routes.js';

const health = {
  method: 'GET',
  url: '/health',
  access: 'public',
  async handle({ store }) {
    await store.run('select 1');
    return { status: 'ok' };
  },
};

export const routes = [
  health,
  ...authRoutes,
  ...ssoRoutes,
  ...rosterRoutes,
  ...cashRoutes,
  ...ticketRoutes,
  ...checkRoutes,
  ...syncRoutes,
  ...drivingRoutes,
  ...rentalRoutes,
  ...oversightRoutes,
];
