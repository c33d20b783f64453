import type { Invitation } from '@meal-decider/core/invitations/invitation';

import type { PickDraft } from '~/invitation-page/form';
import type { Headline } from '~/utils/invitations/wording';

export type PageStatus = 'absent' | 'untouched' | 'drafted' | 'submitted';

/** The first screen that the server wrote into the page, which the app drives while it is there. */
export interface ServedPage {
  status(): PageStatus;
  subscribe(onChange: () => void): () => void;
  /** What it was written from. */
  invitation(): Invitation | undefined;
  draft(): PickDraft | undefined;
  forgetDraft(): void;
  update(headline: Headline, isSignedIn: boolean): void;
}
