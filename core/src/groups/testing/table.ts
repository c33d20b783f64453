import { randomFillSync, randomUUID } from 'node:crypto';

import type { Diet } from '../../food/diets';
import { memberFor, pickOf, type Act, type Group } from '../group';
import { join, startGroup } from '../membership';
import { pick } from '../picking';
import type { NewGroup, OnBehalf } from '../requests';
import { stateOf } from '../view';

export const NOON = Date.parse('2027-01-08T12:00:00Z');
export const [sam, alex, jo, max] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];

export const people = new Map(
  Object.entries({ Sam: sam, Alex: alex, Jo: jo, Max: max }).map(([displayName, id]) => [
    id as string,
    { displayName, avatarUrl: null },
  ])
);

export const by = (userId: string, now = NOON): Act => ({ userId, now, fill: randomFillSync });

/** A group that Sam hosts and the guests have joined. */
export function groupOf(guests: string[], request: Partial<NewGroup> = {}) {
  const group = startGroup({ title: 'Friday dinner', ...request }, by(sam));
  for (const guest of guests) join(group, by(guest));
  return group;
}

export function choose(
  group: Group,
  userId: string,
  label: string,
  { seatId, forMemberId, lacksDiets = [] }: OnBehalf & { lacksDiets?: Diet[] } = {}
) {
  pick(
    group,
    by(userId),
    { choice: { kind: 'text', label, refId: null }, lacksDiets },
    { seatId, forMemberId }
  );
}

export const idOf = (group: Group, userId: string) => memberFor(group, userId)!.id;
export const pickIdOf = (group: Group, userId: string) =>
  pickOf(group, memberFor(group, userId)!)!.id;
export const seatIdOf = (group: Group, name: string) =>
  group.members.find(({ seat }) => seat?.name === name)!.id;

export const seen = (group: Group, now = NOON) =>
  stateOf(
    group,
    {
      people,
      circle: group.circleId ? { id: group.circleId, hasOpenSpin: false } : undefined,
      now,
    },
    'https://meals.example'
  );
export const labelsOf = (group: Group) => seen(group).picks.map(({ label }) => label);

export function refusalOf(action: () => unknown) {
  try {
    action();
  } catch (error) {
    return (error as { code?: string }).code ?? error;
  }
}
