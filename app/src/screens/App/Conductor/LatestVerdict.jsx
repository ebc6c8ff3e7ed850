import { VerdictPanel } from '../../../components/organisms/VerdictPanel.jsx';
import { useScans } from '../../../hooks/conductor/useScanner.js';
import { useFormat } from '../../../hooks/useFormat.js';

export function LatestVerdict({ routeName }) {
  const { latest, shown } = useScans();
  return <VerdictPanel scan={latest} shown={shown} routeName={routeName} format={useFormat()} />;
}
