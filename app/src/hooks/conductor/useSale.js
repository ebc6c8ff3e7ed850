import { useCallback, useState } from 'react';
import { CASH, likelyTenders } from '@fleet-ticketing/rules/cash';
import { MAX_AMOUNT, readAmount } from '@fleet-ticketing/rules/money';
import { MAX_QUANTITY } from '@fleet-ticketing/rules/sale';
import { refreshAccount } from '../../stores/signIn.js';
import { SECOND_TAP_MS, useAfter } from '../useAfter.js';
import { useCompany } from '../useFormat.js';
import { usePreference } from '../usePreference.js';
import { useWork } from '../useWork.js';

const EMPTY = { picked: null, quantity: 1, tendered: null, failure: null };

/** The sale that the conductor is putting together. Only a sold ticket clears it; a refusal leaves it as it is. */
export function useDraft() {
  const [draft, setDraft] = useState(EMPTY);
  const change = useCallback((changes) => setDraft((old) => ({ ...old, failure: null, ...changes })), []);
  return { draft, change, clear: () => setDraft(EMPTY) };
}

/** What a draft comes to at today's fares, and the ways to change and confirm it. */
export function useSale({ draft, change, fares, session, assignment }) {
  const { desk } = useWork();
  const { paymentMethods } = useCompany();
  const [lastMethod, chooseMethod] = usePreference('paymentMethod');

  const method = paymentMethods.includes(lastMethod) ? lastMethod : paymentMethods[0];
  const fare = fares?.find(({ name }) => name === draft.picked?.name);
  const price = fare ? readAmount(fare.price) : 0;
  const total = price * draft.quantity;
  const tenders = fare && method === CASH ? likelyTenders(total) : [];
  const tendered = tenders.includes(draft.tendered) ? draft.tendered : null;
  const priceChanged = Boolean(fare) && fare.price !== draft.picked.price;
  // A refusal can change the price or method between the taps of a double tap. The second must not confirm that unseen.
  const methodRefused = draft.failure?.code === 'method_not_enabled';
  const newTerms = (methodRefused && paymentMethods) || (priceChanged && fare);
  const termsSeen = useAfter(SECOND_TAP_MS, newTerms);

  async function confirm() {
    const request = { sessionId: session.id, assignmentId: assignment?.id, paymentMethod: method };
    // A tender that no longer fits the total or the method must not show as change on the ticket.
    if (draft.failure || draft.tendered !== tendered) change({ tendered });
    await desk
      .sell({ ...request, fareProduct: fare.name, unitPrice: fare.price, quantity: draft.quantity })
      .catch((failure) => {
        if (failure.code === 'method_not_enabled') refreshAccount();
        // A new price has a notice of its own.
        if (failure.code !== 'price_changed') change({ failure });
      });
  }

  return {
    fare,
    total,
    tenders,
    tendered,
    method,
    paymentMethods,
    quantity: draft.quantity,
    failure: draft.failure,
    maxQuantity: fare ? Math.min(MAX_QUANTITY, Math.floor(MAX_AMOUNT / price)) : MAX_QUANTITY,
    oldPrice: priceChanged ? draft.picked.price : null,
    resting: Boolean(newTerms) && !termsSeen,
    pick: useCallback((picked) => change({ picked }), [change]),
    setQuantity: (quantity) => change({ quantity }),
    tender: (amount) => change({ tendered: amount === tendered ? null : amount }),
    chooseMethod,
    confirm,
  };
}
