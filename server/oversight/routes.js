import { decision } from '#rules/schemas';
import { pageQuery } from '../http/input.js';
import { acknowledgeAlert, listAlerts } from './alerts.js';
import { decideApproval, listApprovals } from './approvals.js';
import { listVehicles } from './vehicles.js';

const access = ['manager'];

export const oversightRoutes = [
  { method: 'GET', url: '/alerts', access, query: pageQuery, handle: listAlerts },
  { method: 'POST', url: '/alerts/:id/acknowledge', access, handle: acknowledgeAlert },
  { method: 'GET', url: '/approvals', access, query: pageQuery, handle: listApprovals },
  { method: 'POST', url: '/approvals/:id/decision', access, body: decision, handle: decideApproval },
  { method: 'GET', url: '/vehicles', access: ['manager', 'counter'], query: pageQuery, handle: listVehicles },
];
