import type { Choice } from '@meal-decider/core/food/choice';
import { t } from 'i18next';

const COMMON = ['tacos', 'pizza', 'pasta', 'curry', 'sushi', 'burgers'] as const;

/** What to offer someone whose own usuals are not known yet. */
export function commonPicks(): Choice[] {
  return COMMON.map((key) => ({ kind: 'text', label: t(`picker:common.${key}`) }));
}
