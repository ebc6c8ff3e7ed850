import { useTranslation } from 'react-i18next';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { ScanRow } from '../../../components/organisms/ScanRow.jsx';
import { useScans } from '../../../hooks/conductor/useScanner.js';
import { useFormat } from '../../../hooks/useFormat.js';

export function RecentScans() {
  const { t } = useTranslation();
  const format = useFormat();
  const recent = useScans((state) => state.recent);
  const count = useScans((state) => state.shown?.serial);
  const admitted = useScans((state) => state.admitted);
  if (recent.length === 0) return null;
  return (
    <DetailSection
      icon="clock"
      title={`${t('check.count', { count })} · ${t('check.admitted', { count: admitted })}`}
    >
      {recent.map((scan) => (
        <ScanRow key={scan.serial} scan={scan} format={format} />
      ))}
    </DetailSection>
  );
}
