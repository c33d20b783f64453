import type { PeoplePage, Profile } from '@meal-decider/core/social/people';
import type { PostDraft, PostPage } from '@meal-decider/core/social/posts';

import { http, OUTLASTING_THE_PAGE } from './http';

/** One of the signed-in person's own lists of people. */
export type PeopleListName = 'followers' | 'new-followers' | 'follows' | 'blocks';

const pathOf = (list: PeopleListName | 'users', handle: string): string =>
  `/${list}/${encodeURIComponent(handle)}`;

/** One person's posts or, without a handle, the feed. */
export async function fetchPosts(handle?: string, cursor?: string): Promise<PostPage> {
  const path = handle ? `${pathOf('users', handle)}/posts` : '/feed';
  return (await http.get<PostPage>(path, { params: { cursor } })).data;
}

export async function sendPost(draft: PostDraft): Promise<void> {
  await http.post('/posts', draft);
}

export async function deletePost(id: string): Promise<void> {
  await http.delete(`/posts/${encodeURIComponent(id)}`, OUTLASTING_THE_PAGE);
}

export async function fetchPerson(handle: string): Promise<Profile> {
  return (await http.get<Profile>(pathOf('users', handle))).data;
}

export type PeopleSource = { list: PeopleListName } | { search: string };

export async function fetchPeople(source: PeopleSource, cursor?: string): Promise<PeoplePage> {
  const [path, q] = 'list' in source ? [`/${source.list}`] : ['/users', source.search];
  return (await http.get<PeoplePage>(path, { params: { q, cursor } })).data;
}

export async function addToList(list: PeopleListName, handle: string): Promise<void> {
  await http.put(pathOf(list, handle));
}

export async function removeFromList(list: PeopleListName, handle: string): Promise<void> {
  await http.delete(pathOf(list, handle));
}
