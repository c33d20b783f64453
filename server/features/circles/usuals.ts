import {
  isInCircle,
  requireInCircle,
  type Circle,
  type CircleMember,
} from '@meal-decider/core/circles/circle';
import type { CircleUsuals, Picker } from '@meal-decider/core/circles/state';
import { offered, suggestionsFrom, usualsOf } from '@meal-decider/core/circles/usuals';
import type { Choice } from '@meal-decider/core/food/choice';
import { counterpartIn, memberFor, membersWho, type Group } from '@meal-decider/core/groups/group';

import type { Db } from '../../platform/database/tables';
import { finishedAmong, groupsOf, spinsOfCircle } from '../groups/store';
import { findCircle } from './store';

/** What a person's usuals are learnt from: this circle's spins first, then all of their own. */
interface Memory {
  circle?: Circle;
  inCircle: Group[];
  own: Group[];
}

async function memoryOf(db: Db, userId: string, circle?: Circle): Promise<Memory> {
  const own = await finishedAmong(db, groupsOf(db, userId, 'joined'));
  const kept = { own: own.filter((group) => memberFor(group, userId)), inCircle: [] };
  // A guest learns nothing of what the circle ate without them.
  if (!circle || !isInCircle(circle, userId)) return kept;
  return { ...kept, circle, inCircle: await finishedAmong(db, spinsOfCircle(db, circle.id)) };
}

function ownUsuals(userId: string, { circle, inCircle, own }: Memory, spin?: Group): Choice[] {
  const self = (circle && memberFor(circle, userId)) ?? { id: userId, userId, seat: null };
  return offered(usualsOf(self, inCircle, own), spin);
}

export async function usualsFor(
  db: Db,
  userId: string,
  circle?: Circle,
  spin?: Group
): Promise<Choice[]> {
  return ownUsuals(userId, await memoryOf(db, userId, circle), spin);
}

export async function pickerFor(db: Db, userId: string, spin: Group): Promise<Picker> {
  const found = spin.circleId ? await findCircle(db, 'id', spin.circleId) : undefined;
  const memory = await memoryOf(db, userId, found?.circle);
  const { circle, inCircle, own } = memory;
  return {
    usuals: ownUsuals(userId, memory, spin),
    seats: membersWho(spin, 'joined')
      .filter(({ seat }) => seat)
      .map((row) => ({
        seatId: row.id,
        usuals: offered(usualsOf((circle && counterpartIn(circle, row)) ?? row, inCircle), spin),
      })),
    suggestions: offered(suggestionsFrom(circle ? inCircle : own), spin),
  };
}

export async function usualsInCircle(
  db: Db,
  userId: string,
  circle: Circle
): Promise<CircleUsuals> {
  const memory = await memoryOf(db, userId, circle);
  const settingsOf = ({
    pinned,
    standIn,
    diets,
  }: CircleMember): Pick<CircleUsuals, 'pinned' | 'standIn' | 'diets'> => ({
    pinned: offered(pinned),
    standIn,
    diets,
  });
  return {
    ...settingsOf(requireInCircle(circle, userId)),
    usuals: ownUsuals(userId, memory),
    seats: circle.members
      .filter(({ seat }) => seat)
      .map((seat) => ({
        ...settingsOf(seat),
        seatId: seat.id,
        usuals: offered(usualsOf(seat, memory.inCircle)),
      })),
    suggestions: offered(suggestionsFrom(memory.inCircle)),
  };
}
