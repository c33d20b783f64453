import type { GroupState } from '@meal-decider/core/groups/state';
import { expect } from 'vitest';

import type { Account, Answer } from '../../../testing/client';
import type { TestServer } from '../../../testing/server';

export async function ok(call: Promise<Answer>): Promise<GroupState> {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

/** "403 host_only", or just "200". */
export const verdictOf = ({ status, body }: Answer) =>
  `${status} ${body.code && status >= 400 ? body.code : ''}`.trim();

export const signUpAll = (server: TestServer, ...names: string[]) =>
  Promise.all(names.map((displayName) => server.signUp({ displayName })));

/** A group that everyone has joined. Each has picked the label at their index, if there is one. */
export async function lobbyOf([host, ...guests]: Account[], labels: string[] = [], options = {}) {
  let state = await ok(host.post('/groups', { title: 'Friday dinner', ...options }));
  const at = `/groups/${state.code}`;
  for (const guest of guests) state = await ok(guest.post(`${at}/join`));
  for (const [index, label] of labels.entries()) {
    state = await ok([host, ...guests][index].put(`${at}/pick`, { label }));
  }
  return { at, state };
}

export const labelsOf = ({ picks }: GroupState) => picks.map(({ label }) => label);
export const namesOf = ({ members }: GroupState) => members.map(({ displayName }) => displayName);
export const memberIdOf = ({ members }: GroupState, account: Account) =>
  members.find(({ userId }) => userId === account.id)!.id;
