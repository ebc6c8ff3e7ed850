import { ticketVoid } from '#rules/schemas';
import { pageQuery, searchQuery } from '../http/input.js';
import { readFeed } from './feed.js';
import { saleRoutes } from './sale.js';
import { listSales, totalSales } from './sales.js';
import { voidTicket } from './void.js';

const access = ['conductor'];

export const ticketRoutes = [
  ...saleRoutes,
  { method: 'POST', url: '/tickets/:id/void', access, body: ticketVoid, handle: voidTicket },
  { method: 'GET', url: '/cash-sessions/:id/tickets', access, query: searchQuery, handle: listSales },
  { method: 'GET', url: '/cash-sessions/:id/totals', access, handle: totalSales },
  { method: 'GET', url: '/services/:id/tickets', access, query: pageQuery, handle: readFeed },
];
