import { Refusal } from '@meal-decider/core/common/refusal';
import type { Post, PostDraft } from '@meal-decider/core/social/posts';
import { randomUUID } from 'node:crypto';

import type { Trx } from '../../platform/database/tables';
import { assertUsablePhotos, releasePhoto } from '../media/photos';
import type { Reportable } from '../moderation/reportable';
import { findPlace, unknownPlace } from '../places/queries';
import { findRecipeFor } from '../recipes/queries';
import { describePosts } from './feed';
import { maySee } from './ties';

const unknownPost = (): Refusal =>
  new Refusal(404, 'post_not_found', 'That post is no longer there.');

async function assertLinkable(trx: Trx, authorId: string, recipeId: string): Promise<void> {
  const recipe = await findRecipeFor(trx, authorId, recipeId);
  if (!recipe) throw new Refusal(404, 'recipe_not_found', 'This server does not know that recipe.');
  if (!recipe.isPublic) {
    throw new Refusal(409, 'recipe_private', 'That recipe is private. Share it to link it.');
  }
}

export async function createPost(trx: Trx, authorId: string, draft: PostDraft): Promise<Post> {
  const { photoUrl, caption, placeId, recipeId } = draft;
  await assertUsablePhotos(trx, authorId, [photoUrl]);
  if (placeId && !(await findPlace(trx, placeId))) throw unknownPlace();
  if (recipeId) await assertLinkable(trx, authorId, recipeId);
  const id = randomUUID();
  await trx
    .insertInto('posts')
    .values({
      id,
      author_id: authorId,
      photo_url: photoUrl,
      caption,
      place_id: placeId ?? null,
      recipe_id: recipeId ?? null,
      created_at: Date.now(),
    })
    .execute();
  const [post] = await describePosts(trx, [id]);
  if (!post) throw unknownPost();
  return post;
}

/** The photo goes too, unless another of the author's posts shows it. */
export async function deletePost(trx: Trx, authorId: string, id: string): Promise<void> {
  const post = await trx
    .deleteFrom('posts')
    .where((eb) => eb.and({ id, author_id: authorId }))
    .returning(['author_id', 'photo_url'])
    .executeTakeFirst();
  if (!post) throw unknownPost();
  const twin = await trx
    .selectFrom('posts')
    .select('id')
    .where((eb) => eb.and(post))
    .limit(1)
    .executeTakeFirst();
  if (!twin) await releasePhoto(trx, authorId, post.photo_url);
}

export const reportablePosts: Reportable = {
  kind: 'post',
  table: 'posts',
  textColumn: 'caption',
  isVisibleTo: (db, viewerId, { author_id }) => maySee(db, viewerId, author_id),
  remove: (trx, { author_id, id }) => deletePost(trx, author_id, id),
};
