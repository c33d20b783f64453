import { Refusal } from '@meal-decider/core/common/refusal';
import type { Post, PostDraft } from '@meal-decider/core/social/posts';
import { createHash, randomUUID } from 'node:crypto';

import type { Trx } from '../../platform/database/tables';
import { assertUsablePhotos } from '../media/photos';
import { releaseUnusedPhotos } from '../media/unused';
import type { Reportable } from '../moderation/reportable';
import { findPlace, unknownPlace } from '../places/queries';
import { findRecipeFor } from '../recipes/queries';
import { describePosts } from './feed';
import { postsOpenSince } from './relations';

const unknownPost = (): Refusal =>
  new Refusal(404, 'post_not_found', 'That post is no longer there.');

async function assertLinkable(trx: Trx, authorId: string, recipeId: string): Promise<void> {
  const recipe = await findRecipeFor(trx, authorId, recipeId);
  if (!recipe) throw new Refusal(404, 'recipe_not_found', 'This server does not know that recipe.');
  if (!recipe.isPublic) {
    throw new Refusal(409, 'recipe_private', 'That recipe is private. Share it to link it.');
  }
}

/** A UUID that follows from both ids, so that nobody can choose another post's or a tip's. */
function postIdFor(authorId: string, clientId: string): string {
  const hex = createHash('sha256').update(`${authorId} ${clientId.toLowerCase()}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A draft that is sent again replaces its post, since it may have been edited in between. */
export async function savePost(trx: Trx, authorId: string, draft: PostDraft): Promise<Post> {
  const { photoUrl, caption, placeId = null, recipeId = null, clientId = randomUUID() } = draft;
  await assertUsablePhotos(trx, authorId, [photoUrl]);
  if (placeId && !(await findPlace(trx, placeId))) throw unknownPlace();
  if (recipeId) await assertLinkable(trx, authorId, recipeId);

  const id = postIdFor(authorId, clientId);
  const earlier = await trx
    .selectFrom('posts')
    .select('photo_url')
    .where('id', '=', id)
    .executeTakeFirst();
  const content = { photo_url: photoUrl, caption, place_id: placeId, recipe_id: recipeId };
  await trx
    .insertInto('posts')
    .values({ id, author_id: authorId, created_at: Date.now(), ...content })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(content))
    .execute();
  if (earlier) await releaseUnusedPhotos(trx, authorId, [earlier.photo_url]);

  const [post] = await describePosts(trx, authorId, [id]);
  if (!post) throw unknownPost();
  return post;
}

export async function deletePost(trx: Trx, authorId: string, id: string): Promise<void> {
  const post = await trx
    .deleteFrom('posts')
    .where((eb) => eb.and({ id, author_id: authorId }))
    .returning('photo_url')
    .executeTakeFirst();
  if (!post) throw unknownPost();
  await releaseUnusedPhotos(trx, authorId, [post.photo_url]);
}

export const reportablePosts: Reportable = {
  kind: 'post',
  table: 'posts',
  textColumn: 'caption',
  async isVisibleTo(db, viewerId, { author_id, created_at }) {
    return created_at >= ((await postsOpenSince(db, viewerId, author_id)) ?? Infinity);
  },
  remove: (trx, { author_id, id }) => deletePost(trx, author_id, id),
};
