import { useTranslation } from 'react-i18next';
import { companyLookup } from '@fleet-ticketing/rules/schemas';
import { AuthColumn } from '../../components/organisms/AuthColumn.jsx';
import { Form } from '../../components/organisms/Form.jsx';
import { useCompanyConnect } from '../../hooks/useGettingIn.js';

export function ConnectScreen() {
  const { t } = useTranslation();
  const connect = useCompanyConnect();
  return (
    <AuthColumn title={t('connect.title')} text={t('connect.text')}>
      <Form
        schema={companyLookup}
        initial={{ productNumber: '' }}
        fields={[{ name: 'productNumber', label: t('connect.productNumber'), type: 'code' }]}
        submit={{ label: t('connect.submit') }}
        onSubmit={({ productNumber }) => connect(productNumber)}
      />
    </AuthColumn>
  );
}
