import { VerdictPanel } from '../../../components/organisms/VerdictPanel.jsx';
import { useScans } from '../../../hooks/conductor/useScanner.js';
import { useFormat } from '../../../hooks/useFormat.js';

export function LatestVerdict({ routeName }) {
  return <VerdictPanel scan={useScans((state) => state.latest)} routeName={routeName} format={useFormat()} />;
}
