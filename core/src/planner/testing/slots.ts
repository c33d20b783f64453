import type { PlanSlot } from '../plan';

export const MONDAY = '2027-01-04';

export function slot(fields: Partial<PlanSlot> = {}): PlanSlot {
  return { date: MONDAY, meal: 'dinner', kind: 'text', label: 'Soup', servings: 2, ...fields };
}
