import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Words } from '../atoms/Words.jsx';
import { DetailRows } from '../molecules/DetailRows.jsx';
import { DetailSection } from '../molecules/DetailSection.jsx';

/** A session's takings, by method and by fare. */
export function SalesTotals({ totals, staleAge, format }) {
  const { t } = useTranslation();
  const counts = [
    t('sales.tickets', { count: totals.tickets }),
    t('sales.used', { count: totals.used }),
    totals.voided > 0 && t('sales.voided', { count: totals.voided }),
  ];
  return (
    <DetailSection
      icon="sales"
      title={staleAge ? t('sales.staleTotals', { age: staleAge }) : t('sales.totals')}
    >
      <Words size="display">{format.money(totals.total)}</Words>
      <Words muted>{counts.filter(Boolean).join(' · ')}</Words>
      <DetailRows
        rows={totals.byMethod.map(({ name, total }) => [format.method(name), format.money(total)])}
      />
      {totals.tickets > 0 ? <Divider /> : null}
      <DetailRows
        rows={totals.byFare.map(({ name, passengers, total }) => [
          `${passengers} × ${name}`,
          format.money(total),
        ])}
      />
    </DetailSection>
  );
}
