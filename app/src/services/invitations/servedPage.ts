import type { ServedPage } from './types';

const nothing = (): undefined => undefined;

/** A phone opens a link in the app itself, with no page. */
export const servedPage: ServedPage = {
  status: () => 'absent',
  subscribe: () => nothing,
  invitation: nothing,
  draft: nothing,
  forgetDraft: nothing,
  update: nothing,
};
