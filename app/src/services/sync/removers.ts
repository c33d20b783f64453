import { draftOfTip } from '@meal-decider/core/places/tips';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sameData } from '@meal-decider/core/sync/version';
import * as z from '@meal-decider/core/z';

import { deleteAvatar, fetchAccount } from '~/api/account';
import { deleteTip, fetchTips } from '~/api/places';
import { deletePost } from '~/api/social';
import { pushDeletion } from '~/api/sync';
import { updateSessionUser } from '~/store/session';

export const removalSchema = z.object({
  kind: z.enum(['post', 'tip', 'picture', 'recipe']),
  /** A post's or a recipe's id, a tip's place or a picture's address. */
  id: z.string(),
  /** What a tip said. */
  seen: z.optional(z.unknown()),
});

export type Removal = z.infer<typeof removalSchema>;

interface Remover {
  /** One call, which outlasts a page that is closing. */
  send(id: string): Promise<void>;
  /** Asked first whenever there is time, since another device may have saved something newer. */
  shouldSend(removal: Removal): Promise<boolean>;
  /** The first key of the queries that may still list it. */
  listedIn: string;
}

/** How the server is told of each kind of removal. */
export const REMOVERS: Record<Removal['kind'], Remover> = {
  post: { send: deletePost, shouldSend: async () => true, listedIn: 'social' },
  tip: {
    send: deleteTip,
    shouldSend: async ({ id, seen }) => sameData(draftOfTip((await fetchTips(id)).mine), seen),
    listedIn: 'places',
  },
  picture: {
    send: async () => updateSessionUser(await deleteAvatar()),
    shouldSend: async ({ id }) => (await fetchAccount()).avatarUrl === id,
    listedIn: 'social',
  },
  recipe: {
    send: (id) => pushDeletion(ownRecipes.name, id),
    // Given time, sync sends it, dated by the server's clock.
    shouldSend: async () => false,
    listedIn: 'recipes',
  },
};
