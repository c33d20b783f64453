import {
  eraseOwned,
  ownedTable,
  UNTIL_DELETED,
  type DataDeclaration,
  type Holding,
  type PersonalData,
} from '../../platform/personal-data';
import { CIRCLES, countCircle, listCircle, type Circle } from './people';
import type { PostRow } from './tables';

function circleHolding(key: keyof typeof CIRCLES, label: string): Holding {
  return {
    key,
    label,
    count: ({ db, userId }) => countCircle(db, CIRCLES[key], userId),
    async *export({ db, userId }) {
      let cursor: string | undefined;
      do {
        const page = await listCircle(db, CIRCLES[key], userId, cursor);
        yield* page.people.map(({ handle, displayName }) => ({ handle, displayName }));
        cursor = page.cursor ?? undefined;
      } while (cursor);
    },
  };
}

/** A tie goes with the account at either end of it. */
function eraseBothWays(...circles: Circle[]): PersonalData['erase'] {
  return async (subject, limit) => {
    for (const { name, owner, listed } of circles) {
      const erased = await eraseOwned({ name, owner, orderBy: [listed] }, subject, limit);
      if (erased > 0) return erased;
    }
    return 0;
  };
}

export const personalData: DataDeclaration[] = [
  ownedTable<PostRow>({
    name: 'posts',
    owner: 'author_id',
    orderBy: ['created_at', 'id'],
    key: 'posts',
    label: 'Posts',
    what: 'Your posts: photo, caption and the linked place or recipe',
    why: 'To show them to your followers',
    exportAs: (post) => ({
      id: post.id,
      photoUrl: post.photo_url,
      caption: post.caption,
      placeId: post.place_id,
      recipeId: post.recipe_id,
      createdAt: new Date(post.created_at).toISOString(),
    }),
  }),
  {
    name: 'follows',
    personal: true,
    what: 'Whom you follow and who follows you, and since when',
    why: 'To fill your feed, and to decide who sees your posts and favourite places',
    keptFor: 'Until either of you ends it or deletes their account',
    holdings: [
      circleHolding('following', 'People you follow'),
      circleHolding('followers', 'Followers'),
    ],
    erase: eraseBothWays(CIRCLES.following, CIRCLES.followers),
  },
  {
    name: 'blocks',
    personal: true,
    what: 'Whom you have blocked, and when',
    why: 'To keep them from following you, seeing your posts or inviting you, and to hide their tips',
    keptFor: UNTIL_DELETED,
    // Who has blocked this account is those people's data, so it is erased but not exported.
    holdings: [circleHolding('blocks', 'People you blocked')],
    erase: eraseBothWays(CIRCLES.blocks, CIRCLES.blockers),
  },
];
