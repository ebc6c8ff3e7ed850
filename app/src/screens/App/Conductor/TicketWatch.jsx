import { useTicketFeed } from '../../../hooks/conductor/useTicketFeed.js';

/** Draws nothing. It is mounted for as long as a conductor is signed in. */
export function TicketWatch() {
  useTicketFeed();
  return null;
}
