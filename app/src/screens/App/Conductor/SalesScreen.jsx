import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { NoSession } from './NoSession.jsx';
import { SessionSales } from './SessionSales.jsx';

export function SalesScreen() {
  const current = useCachedRead('session');
  const session = current.data?.session;
  return session ? <SessionSales key={session.id} session={session} /> : <NoSession current={current} />;
}
