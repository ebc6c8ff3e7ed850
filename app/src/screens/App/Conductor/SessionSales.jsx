import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/molecules/SearchField.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { SaleRow } from '../../../components/organisms/SaleRow.jsx';
import { SalesTotals } from '../../../components/organisms/SalesTotals.jsx';
import { useLiveStatus, useSales } from '../../../hooks/conductor/useSales.js';
import { useFormat } from '../../../hooks/useFormat.js';

export function SessionSales({ session }) {
  const { t } = useTranslation();
  const [format, statusOf, navigation] = [useFormat(), useLiveStatus(), useNavigation()];
  const [search, setSearch] = useState('');
  const { tickets, totals } = useSales(session, search);
  const open = useCallback((id) => navigation.navigate('SoldTicket', { id }), [navigation]);

  return (
    <RecordList
      read={tickets}
      empty={t(search ? 'sales.noMatch' : 'sales.empty')}
      header={
        <>
          <SearchField label={t('sales.search')} autoCapitalize="characters" onSearch={setSearch} />
          {totals.data && !search ? (
            <SalesTotals totals={totals.data} staleAge={totals.stale?.age} format={format} />
          ) : null}
        </>
      }
      renderItem={(ticket) => (
        <SaleRow ticket={ticket} status={statusOf(ticket)} format={format} onOpen={open} />
      )}
    />
  );
}
