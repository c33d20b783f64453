import { deferred } from '~/components/kit/deferred';

import { outOfAddress } from '../outOfAddress';
import type { ScreenTable } from '../screenTable';

export interface SocialParams {
  Feed: { postedAt: number } | undefined;
  Compose: { placeId?: string; recipeId?: string; photoUrl?: string } | undefined;
  Person: { handle?: string } | undefined;
}

export const socialScreens: ScreenTable<SocialParams> = {
  Feed: {
    component: deferred(async () => (await import('~/screens/social/FeedScreen')).FeedScreen),
    link: { path: 'feed', ...outOfAddress('postedAt') },
  },
  Compose: {
    component: deferred(async () => (await import('~/screens/social/ComposeScreen')).ComposeScreen),
    link: { path: 'compose', ...outOfAddress('photoUrl') },
  },
  Person: {
    component: deferred(async () => (await import('~/screens/social/PersonScreen')).PersonScreen),
    link: 'people/:handle?',
  },
};
