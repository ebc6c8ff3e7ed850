import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { payment } from '@fleet-ticketing/rules/schemas';
import { Choices } from '../../../components/molecules/Choices.jsx';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { FormSheet } from '../../../components/organisms/FormSheet.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useAttemptForm } from '../../../hooks/counter/useAttemptForm.js';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useCompany, useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';
import { PaymentNotice } from './PaymentNotice.jsx';

const CONTRACTS_OFFERED = 4;

/** A customer's file: contracts and payments, and the recording of a payment. */
export function CustomerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [format, online, { paymentMethods }] = [useFormat(), useOnline(), useCompany()];
  const file = useCachedRead('customer', { id }, { listedIn: 'customers' });
  const lists = {
    contracts: useCachedRead('contracts', { id }),
    payments: useCachedRead('payments', { id }),
  };
  const [shown, setShown] = useState('contracts');
  const form = useAttemptForm('payment', t('attempt.payment.done'));
  if (!file.data) return <Page read={file} />;

  const { name, reference, phone, email } = file.data;
  const inDoubt = form.attempt.phase === 'doubt';
  const contracts = (lists.contracts.data?.items ?? []).slice(0, CONTRACTS_OFFERED);
  const rows = {
    contracts: ({ status, plate, pickupAt, returnAt, bookingId }) => (
      <StatusCard
        status={status}
        title={plate}
        lines={[format.span(pickupAt, returnAt)]}
        onPress={() => navigation.navigate('Booking', { id: bookingId })}
      />
    ),
    payments: ({ amount, method, at }) => (
      <StatusCard title={format.money(amount)} lines={[format.method(method)]} aside={format.dateTime(at)} />
    ),
  };

  return (
    <>
      <RecordList
        read={lists[shown]}
        empty={t(`customers.empty_${shown}`)}
        renderItem={rows[shown]}
        header={
          <>
            {form.isOpen ? null : <PaymentNotice dismissible attempt={form.attempt} />}
            <DetailSection
              icon="customer"
              title={name}
              rows={[
                [t('customers.reference'), reference],
                [t('common.phone'), phone],
                [t('common.email'), email],
              ]}
            />
            <Choices
              label={name}
              options={Object.keys(lists).map((value) => ({ value, label: t(`customers.${value}`) }))}
              value={shown}
              onChange={setShown}
            />
          </>
        }
        footer={
          <OnlineButton
            icon="cash"
            online={online}
            disabled={inDoubt}
            label={t('customers.pay')}
            onPress={form.open}
          />
        }
      />
      {form.isOpen ? (
        <FormSheet
          staysOpen
          title={t('customers.pay')}
          text={name}
          schema={payment}
          initial={{
            customerId: id,
            contractId: contracts.find(({ status }) => status === 'active')?.id ?? '',
            method: '',
            amount: '',
          }}
          fields={[
            { name: 'amount', label: t('common.amount'), type: 'amount' },
            {
              name: 'method',
              label: t('ticket.method'),
              type: 'choice',
              options: paymentMethods.map((value) => ({ value, label: format.method(value) })),
            },
            contracts.length > 0 && {
              name: 'contractId',
              label: t('rental.contract'),
              type: 'choice',
              options: [
                ...contracts.map((contract) => ({
                  value: contract.id,
                  label: `${contract.plate} · ${format.day(format.isoDay(contract.pickupAt))}`,
                })),
                { value: '', label: t('common.none') },
              ],
            },
          ]}
          submit={{ label: t('customers.pay'), disabled: inDoubt }}
          online={online}
          onSubmit={(values) => form.submit(values).then(() => setShown('payments'))}
          onClose={form.close}
        >
          <PaymentNotice attempt={form.attempt} />
        </FormSheet>
      ) : null}
    </>
  );
}
