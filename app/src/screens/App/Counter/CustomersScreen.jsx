import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/molecules/SearchField.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { PaymentNotice } from './PaymentNotice.jsx';

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <RecordList
      read={useCachedRead('customers', search ? { search } : undefined)}
      empty={t(search ? 'customers.noMatch' : 'customers.empty')}
      header={
        <>
          <PaymentNotice dismissible attempt={useAttempt('payment')} />
          <SearchField label={t('customers.search')} onSearch={setSearch} />
        </>
      }
      renderItem={({ id, name, reference, phone }) => (
        <StatusCard
          title={name}
          lines={[phone]}
          aside={reference}
          onPress={() => navigation.navigate('Customer', { id })}
        />
      )}
    />
  );
}
