import { readAmount } from '@fleet-ticketing/rules/money';
import { AttemptNotice } from '../../../components/organisms/AttemptNotice.jsx';
import { useFormat } from '../../../hooks/useFormat.js';

/** What became of a sale whose reply did not come. */
export function SaleNotice({ attempt }) {
  const format = useFormat();
  const { quantity, fareProduct, unitPrice } = attempt.request;
  const what = `${quantity} × ${fareProduct}, ${format.cents(quantity * readAmount(unitPrice))}`;
  return <AttemptNotice name="sale" attempt={attempt} what={what} />;
}
