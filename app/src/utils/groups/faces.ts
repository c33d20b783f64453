import { choiceOf } from '@meal-decider/core/groups/lobby';
import type { LobbyMember, UntimedState } from '@meal-decider/core/groups/state';

import type { Slice } from '~/components/wheel/DecisionWheel';
import type { Owner } from '~/components/wheel/SliceLabel';
import { colorFor } from '~/theme/colorFor';
import { avatarColors } from '~/theme/tokens';

type Person = Pick<LobbyMember, 'id' | 'displayName' | 'avatarUrl'> & { guest?: boolean };

/** By name and guests last, so that a circle and each of its spins agree, whoever hosts or visits. */
const inColorOrder = (a: Person, b: Person): number =>
  Number(a.guest ?? false) - Number(b.guest ?? false) || (a.displayName < b.displayName ? -1 : 1);

/** A person's avatar. Its colour follows from the name, unless another of these people has it. */
export function faceOf(person: Person, people: readonly Person[]): Owner {
  let free: string[] = [];
  let color: string | undefined;
  for (const other of [...people].sort(inColorOrder)) {
    if (free.length === 0) free = [...avatarColors];
    const liked = colorFor(other.displayName, avatarColors);
    const [taken] = free.splice(Math.max(0, free.indexOf(liked)), 1);
    if (other.id === person.id) color = taken;
  }
  return { name: person.displayName, photoUrl: person.avatarUrl, color };
}

export function slicesOf({ picks, members }: Pick<UntimedState, 'picks' | 'members'>): Slice[] {
  return picks.map((pick) => ({
    id: pick.id,
    choice: choiceOf(pick),
    owners: members
      .filter(({ id }) => id === pick.memberId)
      .map((member) => ({ ...faceOf(member, members), standsIn: pick.standIn })),
  }));
}
