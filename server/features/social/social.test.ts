import { favourites } from '@meal-decider/core/places/collections';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { placeSnapshotSchema } from '@meal-decider/core/places/snapshot';
import { ownRecipes } from '@meal-decider/core/recipes/collections';
import { sampleRecipe } from '@meal-decider/core/recipes/testing/sample-recipe';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { serverForFile } from '../../testing/fixtures';
import { leave, runJobsNow } from '../deletion/testing/leaver';
import { uploadPhoto } from '../media/testing/pictures';
import { review } from '../moderation/reports';
import { change } from '../sync/testing/changes';

const server = await serverForFile({ runJobs: false });
const place = placeSnapshotSchema.parse(SAMPLE_PLACES[0]);

const publish = async (author, draft = {}) =>
  author.post('/posts', { photoUrl: await uploadPhoto(author), caption: 'Soup', ...draft });
const feedOf = async (reader) => (await reader.get('/feed')).body.posts;
const handlesAt = async (reader, path) =>
  (await reader.get(path)).body.people.map(({ handle }) => handle);
const photoStatus = async ({ photoUrl }) => (await fetch(new URL(photoUrl, server.url))).status;

async function followerOf(author) {
  const reader = await server.signUp();
  expect((await reader.put(`/follows/${author.user.handle}`)).status).toBe(204);
  await author.put(`/followers/${reader.user.handle}`);
  return reader;
}

/** An author with one post and one favourite place, and a follower. */
async function scene() {
  const author = await server.signUp();
  const liked = { placeId: place.id, placeSnapshot: place, createdAt: new Date().toISOString() };
  await author.post('/sync', { changes: [change(favourites, liked)] });
  const post = (await publish(author, { placeId: place.id })).body;
  return { author, post, reader: await followerOf(author), at: `/users/${author.user.handle}` };
}

async function expectOutsider(reader, at) {
  expect(await feedOf(reader)).toEqual([]);
  expect((await reader.get(`${at}/posts`)).status).toBe(403);
  expect((await reader.get(at)).body).toMatchObject({ following: false, favourites: null });
}

test('posts and favourite places reach their owner and followers, and nobody else', async () => {
  const { author, post, reader, at } = await scene();
  expect(post).toMatchObject({ caption: 'Soup', place: { name: place.name }, hidden: false });
  for (const viewer of [author, reader]) {
    expect(await feedOf(viewer)).toEqual([post]);
    expect((await viewer.get(`${at}/posts`)).body).toEqual({ posts: [post], cursor: null });
    const { body } = await viewer.get(at);
    expect(body).toMatchObject({ favourites: [place], followerCount: 1, followingCount: 0 });
    expect(JSON.stringify([body, post])).not.toContain(author.email);
  }
  await expectOutsider(await server.signUp(), at);
});

test.each(['followers', 'follows'])(
  'a new follower is shown, and sees only later posts until PUT /%s opens the rest',
  async (opening) => {
    const { author, post, at } = await scene();
    const stranger = await server.signUp();
    await stranger.put(`/follows/${author.user.handle}`);
    // Nobody accepts their own follow.
    await stranger.put(`/followers/${author.user.handle}`);
    const later = (await publish(author)).body;
    const seen = async () => [
      await feedOf(stranger),
      (await stranger.get(`${at}/posts`)).body.posts,
      (await stranger.get(at)).body.favourites,
    ];
    expect(await seen()).toEqual([[later], [later], null]);
    expect((await stranger.post('/reports', { kind: 'post', id: post.id })).status).toBe(404);
    expect(await handlesAt(author, '/new-followers')).toEqual([stranger.user.handle]);

    await author.put(`/${opening}/${stranger.user.handle}`);
    expect(await seen()).toEqual([[later, post], [later, post], [place]]);
    expect(await handlesAt(author, '/new-followers')).toEqual([]);
  }
);

test('unfollowing, or being removed, ends access', async () => {
  const { author, reader, at } = await scene();
  const removed = await followerOf(author);
  await reader.delete(`/follows/${author.user.handle}`);
  expect(await handlesAt(author, '/followers')).toEqual([removed.user.handle]);
  await author.delete(`/followers/${removed.user.handle}`);
  for (const former of [reader, removed]) await expectOutsider(former, at);
});

test('following twice counts once, and following yourself or nobody is refused', async () => {
  const { author, reader } = await scene();
  expect((await reader.put(`/follows/@${author.user.handle.toUpperCase()}`)).status).toBe(204);
  expect(await handlesAt(reader, '/follows')).toEqual([author.user.handle]);
  expect((await reader.put(`/follows/${reader.user.handle}`)).body.code).toBe('own_handle');
  expect((await reader.put('/follows/nobody_at_all')).status).toBe(404);
});

test('a blocked person cannot find, follow or read the blocker until unblocked', async () => {
  const { author, reader, at } = await scene();
  const following = `/follows/${author.user.handle}`;
  await author.put(`/blocks/${reader.user.handle}`);
  expect(await feedOf(reader)).toEqual([]);
  expect(await handlesAt(reader, `/users?q=${author.user.handle}`)).not.toContain(
    author.user.handle
  );
  for (const call of [reader.get(at), reader.get(`${at}/posts`), reader.put(following)]) {
    expect((await call).status).toBe(404);
  }
  expect(await handlesAt(author, '/blocks')).toEqual([reader.user.handle]);
  expect((await author.put(`/follows/${reader.user.handle}`)).body.code).toBe('blocked_by_you');
  const found = (await author.get(`/users?q=${reader.user.handle}`)).body.people;
  expect(found.find(({ id }) => id === reader.id)).toMatchObject({ blocked: true });

  await author.delete(`/blocks/${reader.user.handle}`);
  await expectOutsider(reader, at);
  expect((await reader.put(following)).status).toBe(204);
});

test('a follow made at the moment of a block does not outlive it', async () => {
  for (let round = 0; round < 10; round++) {
    const [author, reader] = [await server.signUp(), await server.signUp()];
    await Promise.all([
      reader.put(`/follows/${author.user.handle}`),
      author.put(`/blocks/${reader.user.handle}`),
    ]);
    expect(await handlesAt(author, '/followers')).toEqual([]);
  }
});

test('search takes a handle as typed, treats wildcards as text, and pages', async () => {
  const reader = await server.signUp();
  for (const handle of ['Zed_cooks', 'zedxcooks']) await server.signUp({ handle });
  await reader.put('/follows/zed_cooks');
  const search = async (q) => (await reader.get(`/users?q=${encodeURIComponent(q)}`)).body;
  expect((await search(' @ZED_')).people).toMatchObject([{ handle: 'Zed_cooks', following: true }]);
  for (const q of ['%', '@', reader.email]) expect((await search(q)).people).toEqual([]);

  for (let index = 10; index < 62; index++) await server.signUp({ handle: `Yam${index}` });
  const { people, cursor } = await search('yam');
  expect(people).toHaveLength(50);
  expect(await handlesAt(reader, `/users?q=yam&cursor=${cursor}`)).toEqual(['Yam60', 'Yam61']);
});

test('paging gives each post once, newest first, however authors and times tie', async () => {
  const reader = await server.signUp();
  const authors = [reader];
  while (authors.length < 40) {
    authors.push(await server.signUp());
    await reader.put(`/follows/${authors.at(-1).user.handle}`);
    await authors.at(-1).put(`/followers/${reader.user.handle}`);
  }
  const made = fc.array(fc.tuple(fc.oneof(fc.nat(1), fc.nat(39)), fc.nat(3)), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  const property = fc.asyncProperty(made, async (pairs) => {
    const rows = pairs.map(([author, time]) => ({
      ...{ id: randomUUID(), author_id: authors[author].id, created_at: time },
      ...{ photo_url: '', caption: 'paging' },
    }));
    await server.db.deleteFrom('posts').where('caption', '=', 'paging').execute();
    await server.db.insertInto('posts').values(rows).execute();
    const seen = [];
    for (let path = '/feed'; path;) {
      const { posts, cursor } = (await reader.get(path)).body;
      seen.push(...posts.map(({ id }) => id));
      path = cursor && `/feed?cursor=${cursor}`;
    }
    rows.sort((a, b) => b.created_at - a.created_at || (a.id < b.id ? 1 : -1));
    expect(seen).toEqual(rows.map(({ id }) => id));
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test('a post needs your own photo, a known link and a caption that fits', async () => {
  const { post, reader } = await scene();
  const refusal = async (draft) => (await publish(reader, draft)).body;
  expect((await refusal({ photoUrl: post.photoUrl })).code).toBe('photo_not_yours');
  expect((await refusal({ placeId: 'nowhere' })).code).toBe('place_not_found');
  expect((await refusal({ recipeId: 'nothing' })).code).toBe('recipe_not_found');
  expect((await refusal({ caption: 'a'.repeat(501) })).message).toContain('500');
  expect((await publish(reader, { caption: '🍜'.repeat(500) })).status).toBe(200);
});

test('a draft that is sent again makes one post, as it was last sent', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  const draft = { clientId: randomUUID(), photoUrl: await uploadPhoto(ana), caption: 'Sopu' };
  const [first, twin] = await Promise.all([ana.post('/posts', draft), ana.post('/posts', draft)]);
  expect(twin.body).toEqual(first.body);
  expect([await feedOf(ana), await photoStatus(draft)]).toEqual([[first.body], 200]);

  const edited = await publish(ana, { clientId: draft.clientId });
  await publish(ben, { clientId: draft.clientId, caption: 'Not hers' });
  expect(await feedOf(ana)).toMatchObject([{ id: first.body.id, caption: 'Soup' }]);
  expect([await photoStatus(draft), await photoStatus(edited.body)]).toEqual([404, 200]);
});

test('a recipe is linked only while it is shared', async () => {
  const { author, reader } = await scene();
  const recipeId = randomUUID();
  const save = (isPublic) =>
    author.post('/sync', {
      changes: [change(ownRecipes, sampleRecipe({ title: 'Pie', isPublic }), recipeId)],
    });
  await save(false);
  expect((await publish(author, { recipeId })).body.code).toBe('recipe_private');
  await save(true);
  await publish(author, { recipeId });
  expect((await feedOf(reader))[0].recipe).toEqual({ id: recipeId, title: 'Pie' });
  await save(false);
  expect((await feedOf(reader))[0]).toMatchObject({ recipeId, recipe: null });
});

test('only its author deletes a post, and its photo goes with the last that shows it', async () => {
  const { author, post, reader } = await scene();
  const twin = (await author.post('/posts', { photoUrl: post.photoUrl })).body;
  expect((await reader.delete(`/posts/${post.id}`)).status).toBe(404);
  await author.delete(`/posts/${post.id}`);
  expect([await feedOf(reader), await photoStatus(post)]).toEqual([[twin], 200]);
  await author.delete(`/posts/${twin.id}`);
  expect([await feedOf(reader), await photoStatus(post)]).toEqual([[], 404]);
});

test('three followers’ reports hide a post from all but its author until review', async () => {
  const { author, post, reader } = await scene();
  const report = (by) => by.post('/reports', { kind: 'post', id: post.id });
  expect((await report(await server.signUp())).status).toBe(404);
  for (const by of [reader, reader, await followerOf(author)]) await report(by);
  const reported = { ...post, reported: true };
  expect(await feedOf(reader)).toEqual([reported]);
  await report(await followerOf(author));
  expect(await feedOf(reader)).toEqual([]);
  expect(await feedOf(author)).toEqual([{ ...post, hidden: true }]);

  await review(server.platform, post.id, 'restore');
  expect(await feedOf(reader)).toEqual([reported]);
  await review(server.platform, post.id, 'remove');
  expect([await feedOf(author), await photoStatus(post)]).toEqual([[], 404]);
});

test('a deleted account leaves feeds, lists and photos before its erasure has run', async () => {
  const { author, post, reader, at } = await scene();
  await author.put(`/follows/${reader.user.handle}`);
  await leave(author);
  expect([await feedOf(reader), await photoStatus(post)]).toEqual([[], 404]);
  for (const path of [at, `${at}/posts`]) expect((await reader.get(path)).status).toBe(404);
  for (const path of ['/follows', '/followers']) expect(await handlesAt(reader, path)).toEqual([]);
  const own = (await reader.get(`/users/${reader.user.handle}`)).body;
  expect(own).toMatchObject({ followerCount: 0, followingCount: 0 });

  await runJobsNow(server);
  const left = server.db.selectFrom('users').select('id').where('id', '=', author.id);
  expect(await left.execute()).toEqual([]);
});
