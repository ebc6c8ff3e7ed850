import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ticketVoid } from '@fleet-ticketing/rules/schemas';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { Placeholder } from '../../../components/molecules/Placeholder.jsx';
import { FormSheet } from '../../../components/organisms/FormSheet.jsx';
import { PaperChoice } from '../../../components/organisms/PaperChoice.jsx';
import { ReceiptButtons } from '../../../components/organisms/ReceiptButtons.jsx';
import { TicketFace } from '../../../components/organisms/TicketFace.jsx';
import { useReceipt } from '../../../hooks/conductor/useReceipt.js';
import { useSoldTicket } from '../../../hooks/conductor/useSoldTicket.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';

/** A ticket reopened from Sales, to show, share, print or void. */
export function SoldTicketScreen({ route }) {
  const { t } = useTranslation();
  const { ticket, voidFor } = useSoldTicket(route.params.id);
  const [format, online, receipt] = [useFormat(), useOnline(), useReceipt(ticket)];
  const [voiding, setVoiding] = useState(false);
  if (!ticket) return <Placeholder text={t('errors.not_found')} />;

  return (
    <Page footer={<ReceiptButtons receipt={receipt} />}>
      <TicketFace ticket={ticket} format={format} />
      {ticket.status === 'valid' ? (
        <OnlineButton
          kind="danger"
          online={online}
          label={t('void.title')}
          onPress={() => setVoiding(true)}
        />
      ) : null}
      <PaperChoice receipt={receipt} />
      {voiding ? (
        <FormSheet
          title={t('void.title')}
          text={t('void.text', {
            amount: format.money(ticket.total),
            method: format.method(ticket.paymentMethod),
          })}
          schema={ticketVoid}
          initial={{ reason: '' }}
          fields={[{ name: 'reason', label: t('common.reason') }]}
          submit={{ label: t('void.title') }}
          online={online}
          onSubmit={({ reason }) => voidFor(reason)}
          onClose={() => setVoiding(false)}
        />
      ) : null}
    </Page>
  );
}
