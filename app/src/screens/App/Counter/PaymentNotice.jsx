import { parseAmount } from '@fleet-ticketing/rules/money';
import { AttemptNotice } from '../../../components/organisms/AttemptNotice.jsx';
import { useFormat } from '../../../hooks/useFormat.js';

/** What became of a payment whose reply did not come. */
export function PaymentNotice({ attempt, dismissible }) {
  const format = useFormat();
  const { request, record } = attempt;
  const facts = request && [
    format.cents(parseAmount(request.amount)),
    format.method(request.method),
    record?.customerName,
  ];
  return (
    <AttemptNotice
      name="payment"
      attempt={attempt}
      what={facts?.filter(Boolean).join(', ')}
      dismissible={dismissible}
    />
  );
}
