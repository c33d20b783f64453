import { expect, it } from 'vitest';

import { stillAwaited, tallyOf } from './lobby';
import { addSeat, cancel, join, leave } from './membership';
import { repeatGroup, spinOfDay } from './repeat';
import { alex, by, choose, groupOf, jo, labelsOf, max, NOON } from './testing/table';
import { pickIdOf, refusalOf, sam, seatIdOf, seen } from './testing/table';

const HOUR = 3_600_000;
const nobody = new Set<string>();

function wonByAlex(guests: string[], seat?: string) {
  const group = groupOf(guests, { oneVetoEach: true });
  if (seat) addSeat(group, by(sam), seat);
  choose(group, sam, 'Tacos');
  choose(group, alex, 'Sushi');
  return Object.assign(group, { resultPickId: pickIdOf(group, alex), revealAt: NOON });
}

it('keeps the rules and seats, and invites the others', () => {
  const previous = wonByAlex([alex, jo, max], 'Nana');
  const next = repeatGroup(previous, by(jo), {}, new Set([max]));
  const state = seen(next);
  expect(state).toMatchObject({ title: 'Friday dinner', hostId: jo, picks: [], status: 'open' });
  expect(state.rules).toEqual({ oneVetoEach: true, lastWinnerSitsOut: false });
  expect(state.members.map(({ displayName }) => displayName)).toEqual(['Jo', 'Nana']);
  expect(stillAwaited(state)).toEqual(['Jo', 'Nana']);
  expect(next.titleAuthorId).toBe(sam);
  expect(refusalOf(() => repeatGroup(next, by(jo), {}, nobody))).toBe('still_open');
});

it('sits the last winner out only while there are three people', () => {
  const rule = { lastWinnerSitsOut: true };
  expect(refusalOf(() => repeatGroup(wonByAlex([alex]), by(sam), rule, nobody))).toBe(
    'too_few_to_sit_out'
  );

  const next = repeatGroup(wonByAlex([alex, jo]), by(sam), rule, nobody);
  join(next, by(alex));
  expect(refusalOf(() => choose(next, alex, 'Sushi'))).toBe('sitting_out');
  leave(next, by(jo));
  choose(next, alex, 'Sushi');
  join(next, by(max));
  expect(labelsOf(next)).toEqual([]);
  expect(seen(next).members[1].turn).toBe('sittingOut');
});

it('does not let the last winner escape by cancelling', () => {
  const second = repeatGroup(wonByAlex([alex, jo]), by(alex), { lastWinnerSitsOut: true }, nobody);
  cancel(second, by(alex));
  expect(seen(repeatGroup(second, by(alex), {}, nobody)).members[0].turn).toBe('sittingOut');
});

it('tallies accounts and seats, and counts the new result once it is revealed', () => {
  const group = wonByAlex([alex], 'Nana');
  const nana = group.members.find(({ id }) => id === seatIdOf(group, 'Nana'))!.seat!.key;
  const circle = [nana, nana, alex, null].map((winnerKey, day) => ({
    groupId: `earlier ${day}`,
    revealAt: NOON - (day + 1) * 24 * HOUR,
    winnerKey,
  }));
  circle.push({ groupId: group.id, revealAt: NOON, winnerKey: alex });
  circle.push({ groupId: 'later', revealAt: NOON + HOUR, winnerKey: sam });
  const state = seen(group, NOON + 2 * HOUR, circle);
  const tally = (revealed: boolean) =>
    tallyOf(state, revealed).map((row) => `${row.displayName} ${row.wins}`);
  expect(tally(false)).toEqual(['Nana 2', 'Alex 1', 'Sam 0']);
  expect(tally(true)).toEqual(['Alex 2', 'Nana 2', 'Sam 0']);
  expect(state).toMatchObject({ earlierSpins: 4, spinOfDay: 1 });
});

it.each([
  ['lunch, then dinner', 0, '12:00', '2027-01-08T19:00Z', 2],
  ['dinner, then the next day’s lunch', 0, '19:00', '2027-01-09T12:00Z', 1],
  ['a re-roll across midnight', 0, '23:58', '2027-01-09T00:03Z', 2],
  ['one day in California that spans two in UTC', -480, '20:00', '2027-01-09T03:00Z', 2],
  ['two days in Tokyo that share one in UTC', 540, '10:00', '2027-01-08T23:00Z', 1],
])('numbers %s', (_name, utcOffset, first, second, expected) => {
  const now = Date.parse(second);
  const group = { ...groupOf([], { utcOffset }), closesAt: now + HOUR };
  const earlier = [{ groupId: 'a', revealAt: Date.parse(`2027-01-08T${first}Z`), winnerKey: sam }];
  expect(spinOfDay(group, earlier, now)).toBe(expected);
});
