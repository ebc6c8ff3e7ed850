import { ticketNumber } from '@fleet-ticketing/rules/ticketCode';

/** A ticket as the cache holds it, from what the feed, a sale, a void or a check says of it. */
export function cachedTicket(id, digest, facts) {
  return {
    number: ticketNumber(id),
    digest,
    status: facts.status,
    version: facts.version,
    fareProduct: facts.fareProduct,
    quantity: facts.quantity,
    routeName: facts.routeName,
    validUntil: Date.parse(facts.validUntil),
    usedAt: facts.usedAt ? Date.parse(facts.usedAt) : null,
    usedRouteName: facts.usedRouteName ?? null,
  };
}
