import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { useDraft } from '../../../hooks/conductor/useSale.js';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { layout } from '../../../styles/layout.js';
import { NewTicket } from './NewTicket.jsx';
import { SaleForm } from './SaleForm.jsx';
import { SaleNotice } from './SaleNotice.jsx';

export function SellScreen() {
  const attempt = useAttempt('sale');
  const { draft, change, clear } = useDraft();
  const ticket = attempt.record;
  const picked = Boolean(draft.picked);
  const saleIsNear = useDeferredValue(picked) && picked;

  // The form stays mounted under the ticket and is not drawn again for it, so the QR and the next sale come at once.
  const open = ticket || attempt.phase === 'idle' ? null : attempt;
  const form = useMemo(
    () => <SaleForm draft={draft} change={change} attempt={open} />,
    [draft, change, open],
  );

  function nextSale() {
    clear();
    attempt.reset();
  }

  return (
    <View style={layout.fill}>
      <View style={[layout.fill, ticket && layout.hidden]}>{form}</View>
      {ticket || saleIsNear ? (
        <NewTicket ticket={ticket} tendered={draft.tendered} onNext={nextSale}>
          {ticket && attempt.recovered ? <SaleNotice attempt={attempt} /> : null}
        </NewTicket>
      ) : null}
    </View>
  );
}
