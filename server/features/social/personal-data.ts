import {
  eraseOwned,
  ownedTable,
  readOwned,
  UNTIL_DELETED,
  type DataDeclaration,
  type Holding,
  type PersonalData,
  type Subject,
} from '../../platform/personal-data';
import { releaseUnusedPhotos } from '../media/unused';
import { findPlace } from '../places/queries';
import { PEOPLE_LISTS, countListed, type PeopleList } from './people';
import type { PostRow } from './tables';

async function* exportList(
  { name, owner, listed }: PeopleList,
  subject: Subject
): AsyncIterable<unknown> {
  type Row = Record<typeof listed, string> & { created_at: number };
  for await (const row of readOwned<Row>({ name, owner, orderBy: [listed] }, subject)) {
    const person = await subject.db
      .selectFrom('users')
      .select(['handle', 'display_name as displayName'])
      .where('id', '=', row[listed])
      .where('deleting_at', 'is', null)
      .executeTakeFirst();
    if (person) yield { ...person, since: new Date(row.created_at).toISOString() };
  }
}

function listHolding(
  key: keyof typeof PEOPLE_LISTS,
  words: Pick<Holding, 'label' | 'noun' | 'seenBy'>
): Holding {
  return {
    key,
    ...words,
    count: ({ db, userId }) => countListed(db, PEOPLE_LISTS[key], userId),
    export: (subject) => exportList(PEOPLE_LISTS[key], subject),
  };
}

/** A follow or block goes with the account at either end of it. */
function eraseBothWays(...lists: PeopleList[]): PersonalData['erase'] {
  return async (subject, limit) => {
    for (const { name, owner, listed } of lists) {
      const erased = await eraseOwned({ name, owner, orderBy: [listed] }, subject, limit);
      if (erased > 0) return erased;
    }
    return 0;
  };
}

async function erasePosts({ db, userId, only }: Subject, limit: number): Promise<number> {
  const batch = db
    .selectFrom('posts')
    .select('id')
    .where('author_id', '=', userId)
    .where('created_at', '<=', only?.at ?? Number.MAX_SAFE_INTEGER)
    .limit(limit);
  const posts = await db
    .deleteFrom('posts')
    .where('id', 'in', batch)
    .returning('photo_url')
    .execute();
  const photos = posts.map(({ photo_url }) => photo_url);
  if (only) await releaseUnusedPhotos(db, userId, photos);
  return posts.length;
}

const seenBy = 'Seen by you and by them; others see only how many';

export const personalData: DataDeclaration[] = [
  {
    ...ownedTable<PostRow>({
      name: 'posts',
      owner: 'author_id',
      orderBy: ['created_at', 'id'],
      key: 'posts',
      label: 'Posts',
      noun: ['post', 'posts'],
      seenBy: 'Seen by you and your followers',
      part: 'social',
      what: 'Your posts: photo, caption and the linked place or recipe',
      why: 'To show them to your followers',
      exportAs: async (post, { db }) => ({
        id: post.id,
        photoUrl: post.photo_url,
        caption: post.caption,
        placeId: post.place_id,
        placeName: post.place_id && (await findPlace(db, post.place_id))?.name,
        recipeId: post.recipe_id,
        createdAt: new Date(post.created_at).toISOString(),
      }),
    }),
    erase: erasePosts,
  },
  {
    name: 'follows',
    personal: true,
    part: 'social',
    what: 'Whom you follow and who follows you, since when, and whether the follow was accepted',
    why: 'To fill your feed, and to decide who sees your posts and favourite places',
    keptFor: 'Until either of you ends it or deletes their account',
    holdings: [
      listHolding('following', {
        label: 'People you follow',
        noun: ['person you follow', 'people you follow'],
        seenBy,
      }),
      listHolding('followers', { label: 'Followers', noun: ['follower', 'followers'], seenBy }),
    ],
    erase: eraseBothWays(PEOPLE_LISTS.following, PEOPLE_LISTS.followers),
  },
  {
    name: 'blocks',
    personal: true,
    part: 'account',
    what: 'Whom you have blocked, and when',
    why: 'To keep them from following you, seeing your posts or inviting you, and to hide their tips',
    keptFor: UNTIL_DELETED,
    // Who has blocked this account is those people's data, so it is erased but not exported.
    holdings: [
      listHolding('blocks', {
        label: 'People you blocked',
        noun: ['person blocked', 'people blocked'],
      }),
    ],
    erase: eraseBothWays(PEOPLE_LISTS.blocks, PEOPLE_LISTS.blockers),
  },
];
