import { Refusal } from '@meal-decider/core/common/refusal';
import { POSTS_PER_PAGE, type Post, type PostPage } from '@meal-decider/core/social/posts';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '../../platform/database/tables';
import { reportedAmong } from '../moderation/reports';
import { findPlaceSnapshots } from '../places/queries';
import { findPublicRecipes } from '../recipes/queries';
import { hasBlocked, OPEN_SINCE, personNamed, postsOpenSince, unknownPerson } from './relations';

/** One more than a page, to tell whether another follows. */
const LOOK_AHEAD = POSTS_PER_PAGE + 1;

/** Posts with their authors and links, newest first. The caller decides who may see them. */
export async function describePosts(db: Db, viewerId: string, ids: string[]): Promise<Post[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.author_id')
    .selectAll('posts')
    .select(['users.handle', 'users.display_name', 'users.avatar_url'])
    .where('posts.id', 'in', ids)
    .where('users.deleting_at', 'is', null)
    .orderBy('posts.created_at', 'desc')
    .orderBy('posts.id', 'desc')
    .execute();
  const linked = (column: 'place_id' | 'recipe_id'): string[] => [
    ...new Set(rows.flatMap((row) => row[column] ?? [])),
  ];
  const places = await findPlaceSnapshots(db, linked('place_id'));
  const recipes = await findPublicRecipes(db, linked('recipe_id'));
  const reported = await reportedAmong(db, viewerId, rows);
  return rows.map((row) => {
    const recipe = recipes.find(({ id }) => id === row.recipe_id);
    return {
      id: row.id,
      authorId: row.author_id,
      author: {
        id: row.author_id,
        handle: row.handle,
        displayName: row.display_name,
        avatarUrl: row.avatar_url,
      },
      photoUrl: row.photo_url,
      caption: row.caption,
      placeId: row.place_id,
      place: places.find(({ id }) => id === row.place_id) ?? null,
      recipeId: row.recipe_id,
      recipe: recipe ? { id: recipe.id, title: recipe.title } : null,
      createdAt: new Date(row.created_at).toISOString(),
      hidden: row.hidden_at !== null,
      reported: reported.has(row.id),
    };
  });
}

/** An author, and from when the viewer may see their posts: as values, or as SQL. */
interface Source {
  author: unknown;
  since: unknown;
}

/** A query from `from` on: one author's posts past the cursor, newest first. */
function postsBy(
  { author, since }: Source,
  viewerId: string,
  cursor?: string
): RawBuilder<unknown> {
  const [time, id] = cursor?.split('_') ?? [];
  return sql`
    from posts where author_id = ${author} and created_at >= ${since}
    and (hidden_at is null or author_id = ${viewerId})
    ${cursor ? sql`and (created_at, id) < (${Number(time)}, ${id})` : sql``}
    order by created_at desc, id desc
  `;
}

async function pageBy(
  db: Db,
  sources: Source[],
  viewerId: string,
  cursor?: string
): Promise<PostPage> {
  const newestOfEach = sources.map(
    (source) => sql`select * from (
      select id, created_at ${postsBy(source, viewerId, cursor)} limit ${LOOK_AHEAD}
    ) as newest`
  );
  const { rows } = await sql<{ id: string; created_at: number }>`
    ${sql.join(newestOfEach, sql` union all `)} order by created_at desc, id desc limit ${LOOK_AHEAD}
  `.execute(db);
  const ids = rows.slice(0, POSTS_PER_PAGE).map(({ id }) => id);
  const last = rows.length > POSTS_PER_PAGE ? rows[POSTS_PER_PAGE - 1] : undefined;
  return {
    posts: await describePosts(db, viewerId, ids),
    cursor: last ? `${last.created_at}_${last.id}` : null,
  };
}

/**
 * A page of n posts can only come from the n authors whose next post is newest. Finding those
 * takes a step into the index for each person followed, however much any of them has posted.
 */
export async function readFeed(db: Db, viewerId: string, cursor?: string): Promise<PostPage> {
  const next = postsBy(
    { author: sql.ref('authors.author'), since: sql.ref('authors.since') },
    viewerId,
    cursor
  );
  const { rows } = await sql<Source>`
    select author, since from (
      select followee_id as author, ${OPEN_SINCE} as since from follows
      join users on users.id = followee_id and users.deleting_at is null
      where follower_id = ${viewerId}
      union all select cast(${viewerId} as text), 0
    ) as authors
    order by (select created_at ${next} limit 1) desc nulls last, (select id ${next} limit 1) desc
    limit ${LOOK_AHEAD}
  `.execute(db);
  return pageBy(db, rows, viewerId, cursor);
}

export async function readPostsOf(
  db: Db,
  viewerId: string,
  handle: string,
  cursor?: string
): Promise<PostPage> {
  const { id } = await personNamed(db, handle);
  const since = await postsOpenSince(db, viewerId, id);
  if (since !== undefined) return pageBy(db, [{ author: id, since }], viewerId, cursor);
  if (await hasBlocked(db, id, viewerId)) throw unknownPerson();
  throw new Refusal(403, 'followers_only', 'Follow this person to see their posts.');
}
