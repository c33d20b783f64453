import { StillToCome } from '~/screens/StillToCome';

import type { ScreenTable } from '../screenTable';

export interface SocialParams {
  Feed: undefined;
  Compose: { placeId?: string; recipeId?: string } | undefined;
  Person: { handle?: string } | undefined;
}

export const socialScreens: ScreenTable<SocialParams> = {
  Feed: { component: StillToCome, link: 'feed' },
  Compose: { component: StillToCome, link: 'compose' },
  Person: { component: StillToCome, link: 'people/:handle?' },
};
