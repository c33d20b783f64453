import { addMonths } from 'date-fns/addMonths';

import * as z from '../z';

export const OFFER_IDS = ['monthly', 'yearly'] as const;

export type OfferId = (typeof OFFER_IDS)[number];

const MONTHS: Record<OfferId, number> = { monthly: 1, yearly: 12 };

export const purchaseSchema = z.object({
  offerId: z.enum(OFFER_IDS, 'Choose the monthly or the yearly offer.'),
});

export function expiryOf(offerId: OfferId, boughtAt: number): number {
  return addMonths(boughtAt, MONTHS[offerId]).getTime();
}
