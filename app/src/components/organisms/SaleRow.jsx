import { memo } from 'react';
import { ticketNumber } from '@fleet-ticketing/rules/ticketCode';
import { StatusCard } from '../molecules/StatusCard.jsx';

export const SaleRow = memo(function SaleRow({ ticket, status, format, onOpen }) {
  return (
    <StatusCard
      status={status === 'used' ? 'checked' : status}
      title={`TK${ticketNumber(ticket.id)} · ${format.money(ticket.total)}`}
      lines={[`${ticket.quantity} × ${ticket.fareProduct} · ${format.method(ticket.paymentMethod)}`]}
      aside={format.time(ticket.issuedAt)}
      onPress={() => onOpen(ticket.id)}
    />
  );
});
