import { spacedCode } from '@meal-decider/core/groups/code';
import type { UntimedState } from '@meal-decider/core/groups/state';
import { t } from 'i18next';

import { whenOf } from './times';

// Both hold the spin's own link. A circle's link would let a guest into the circle.

export function inviteText({ title, inviteUrl: url, code }: UntimedState): string {
  return t('groups:inviteText', { title, url, code: spacedCode(code) });
}

export function nudgeText({ title, inviteUrl: url, spinAt }: UntimedState): string {
  return spinAt
    ? t('groups:timedNudgeText', { title, url, when: whenOf(spinAt, Date.now()) })
    : t('groups:nudgeText', { title, url });
}
