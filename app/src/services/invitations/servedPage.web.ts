import type { Invitation } from '@meal-decider/core/invitations/invitation';

import { DRAFT_EVENT, DRAFT_KEY, PAGE_ID, partOf, readDraft } from '~/invitation-page/form';

import type { ServedPage } from './types';

export const servedPage: ServedPage = {
  status() {
    if (!document.getElementById(PAGE_ID)) return 'absent';
    const { text, isAnything, isSubmitted } = readDraft();
    return isSubmitted ? 'submitted' : text || isAnything ? 'drafted' : 'untouched';
  },
  subscribe(onChange) {
    addEventListener(DRAFT_EVENT, onChange);
    return () => removeEventListener(DRAFT_EVENT, onChange);
  },
  invitation() {
    const json = document.getElementById(PAGE_ID)?.dataset.invitation;
    return json ? (JSON.parse(json) as Invitation) : undefined;
  },
  draft: readDraft,
  forgetDraft: () => sessionStorage.removeItem(DRAFT_KEY),
  update(headline, isSignedIn) {
    for (const line of ['lead', 'title', 'facts'] as const) {
      const part = partOf(`[data-line=${line}]`);
      if (part && part.textContent !== headline[line]) part.textContent = headline[line];
    }
    if (isSignedIn) partOf('[data-for-newcomers]')?.style.setProperty('visibility', 'hidden');
  },
};
