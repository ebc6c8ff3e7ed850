import { isPayable, parseAmount, writeAmount } from './money.js';
import { Refusal } from './refusal.js';

export const MAX_QUANTITY = 999;

/**
 * Prices a sale, or throws the Refusal that stops it.
 * @param {{quantity: number, unitPrice: string, paymentMethod: string}} request what the conductor confirmed
 * @param {{price: number, validMinutes: number} | undefined} fare the fare as it is on sale now
 * @returns {{total: number, validUntil: number}}
 */
export function priceSale(request, fare, paymentMethods, at) {
  if (!fare) throw new Refusal('fare_unknown');
  if (!paymentMethods.includes(request.paymentMethod)) throw new Refusal('method_not_enabled');
  if (parseAmount(request.unitPrice) !== fare.price) {
    throw new Refusal('price_changed', { price: writeAmount(fare.price) });
  }
  const total = fare.price * request.quantity;
  if (!isPayable(total)) throw new Refusal('total_too_large');
  return { total, validUntil: at + fare.validMinutes * 60_000 };
}
