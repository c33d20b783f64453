import type { CircleState } from '@meal-decider/core/circles/state';
import type { GroupState } from '@meal-decider/core/groups/state';
import { vi } from 'vitest';

import type { Account } from '../../../testing/client';
import { skipAhead } from '../../../testing/clock';
import { bodyOf } from '../../../testing/household';
import type { TestServer } from '../../../testing/server';
import { catchUp } from '../../groups/clockwork';
import { ok } from '../../groups/testing/lobby';

/** A circle that the first account owns and the others have joined. */
export async function circleOf([owner, ...others]: Account[], settings = {}) {
  const request = { name: 'Home', timeZone: 'UTC', ...settings };
  let circle: CircleState = await bodyOf(owner.post('/circles', request));
  for (const other of others) {
    circle = await bodyOf(other.post('/circles/join', { inviteUrl: circle.inviteUrl }));
  }
  const home = `/circles/${circle.id}`;
  return {
    home,
    circle,
    read: (as = owner): Promise<CircleState> => bodyOf(as.get(home)),
    async start(host = owner) {
      const state = await ok(host.post(`${home}/spins`));
      return { state, at: `/groups/${state.code}` };
    },
  };
}

export async function pickAll(at: string, accounts: Account[], labels: string[]) {
  let state!: GroupState;
  for (const [index, label] of labels.entries()) {
    state = await ok(accounts[index].put(`${at}/pick`, { label }));
  }
  return state;
}

/** Moves the clock on, or to an instant, and lets the server do what falls due. */
export async function pass(server: TestServer, time: number | string) {
  skipAhead(0);
  vi.setSystemTime(typeof time === 'string' ? Date.parse(time) : Date.now() + time);
  await catchUp(server.platform);
}

export const inMs = (ms: number) => new Date(Date.now() + ms).toISOString();
export const winsOf = ({ members }: CircleState) =>
  Object.fromEntries(members.map(({ displayName, wins }) => [displayName, wins]));
export const rowOf = ({ members, invited }: GroupState, name: string) =>
  [...members, ...invited].find(
    ({ displayName }) => displayName === name
  ) as GroupState['members'][0];
export const winnerOf = ({ members, winnerIds }: GroupState) =>
  members.find(({ id }) => id === winnerIds[0])!;
export const labelsIn = (choices: { label: string }[]) => choices.map(({ label }) => label);
