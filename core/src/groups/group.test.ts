import fc from 'fast-check';
import { expect, it } from 'vitest';

import { Refusal } from '../common/refusal';
import { forgetAccount, FORMER_MEMBER_PICK } from './forget';
import type { Group } from './group';
import { handOver } from './hosting';
import { outcomeOf, powersOver } from './lobby';
import { addSeat, join, leave, removeMember } from './membership';
import { pass, shareDiets, spin, veto } from './picking';
import { sameChoice } from './sameness';
import { groupStateSchema } from './state';
import { alex, by, choose, groupOf, jo, labelsOf, max, NOON } from './testing/table';
import { pickIdOf, refusalOf, sam, seatIdOf, seen } from './testing/table';

const accounts = [sam, alex, jo, max];
const any = <T extends { id: string }>(list: T[], n: number) => list[n % list.length]?.id ?? '';
// Each account's words carry its number, so that whatever survives it can be traced.
const wordsOf = (user: string, n: number) => `words${accounts.indexOf(user)}x${n % 3}`;

const MOVES: ((group: Group, user: string, n: number) => void)[] = [
  (group, user) => join(group, by(user)),
  (group, user, n) => choose(group, user, wordsOf(user, n)),
  (group, user, n) => choose(group, user, `Shared ${n % 2}`),
  (group, user, n) => choose(group, user, wordsOf(user, n), { seatId: any(group.members, n) }),
  (group, user, n) => choose(group, user, wordsOf(user, n), { forMemberId: any(group.members, n) }),
  (group, user, n) => addSeat(group, by(user), wordsOf(user, n)),
  (group, user, n) => veto(group, by(user), any(group.picks, n)),
  (group, user, n) => handOver(group, by(user), any(group.members, n)),
  (group, user, n) => n < 5 && removeMember(group, by(user), any(group.members, n)),
  (group, user, n) => n < 5 && leave(group, by(user)),
  (group, user, n) => n < 5 && pass(group, by(user)),
  (group, user, n) => n < 5 && spin(group, by(user)),
  (group, user) => shareDiets(group, by(user), ['vegan']),
];

const evenings = fc
  .array(fc.tuple(fc.constantFrom(...MOVES), fc.constantFrom(...accounts), fc.nat(20)), {
    maxLength: 80,
    size: 'max',
  })
  .map((moves) => {
    const group = groupOf([alex, jo], { title: wordsOf(sam, 0), oneVetoEach: true });
    for (const [move, user, n] of moves) {
      const before = JSON.stringify(group);
      try {
        move(group, user, n);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        expect(JSON.stringify(group)).toBe(before);
      }
    }
    return group;
  });

function expectSound(group: Group) {
  const time = new Date(NOON).toISOString();
  const state = groupStateSchema.parse({ ...seen(group), askedAt: time, serverTime: time });
  if (group.resultPickId) expect(outcomeOf(state)).not.toBeNull();
  if (state.status !== 'open') return;
  expect(state.members.map(({ userId }) => userId)).toContain(state.hostId ?? 'a host');
  expect(state.picks.map(({ memberId }) => memberId)).toEqual(
    state.members.filter(({ turn }) => turn === 'picked').map(({ id }) => id)
  );
  for (const { label } of state.struck) {
    expect(state.picks.filter((pick) => sameChoice(pick, { kind: 'text', label }))).toEqual([]);
  }
}

it('stays sound through any evening, and a refusal changes nothing', () => {
  fc.assert(fc.property(evenings, expectSound), { seed: 1, numRuns: 300 });
});

it('offers a veto or a removal exactly where the rules allow it', () => {
  fc.assert(
    fc.property(evenings, fc.constantFrom(...accounts), (group, user) => {
      const state = seen(group);
      for (const member of state.members) {
        const allowed = (move: (draft: Group) => void) =>
          !refusalOf(() => move(structuredClone(group)));
        const pickId = state.picks.find(({ memberId }) => memberId === member.id)?.id ?? '';
        expect(powersOver(state, user, member)).toMatchObject({
          veto: allowed((draft) => veto(draft, by(user), pickId)),
          remove: allowed((draft) => removeMember(draft, by(user), member.id)),
        });
      }
    }),
    { seed: 1 }
  );
});

it('forgets an account, its words and its seats, whatever happened before', () => {
  fc.assert(
    fc.property(evenings, fc.constantFrom(...accounts), (group, user) => {
      const slices = seen(group).picks.length;
      forgetAccount(group, { userId: user, now: NOON });
      expect(JSON.stringify(group)).not.toContain(user);
      expect(JSON.stringify(group)).not.toContain(`words${accounts.indexOf(user)}`);
      if (group.resultPickId) expect(seen(group).picks).toHaveLength(slices);
      expectSound(group);
    }),
    { seed: 1, numRuns: 300 }
  );
});

it('turns a deleted winner into a former member, at the same odds', () => {
  const group = groupOf([alex]);
  addSeat(group, by(sam), 'Nana');
  choose(group, sam, 'Tacos');
  choose(group, sam, 'Stew', { seatId: seatIdOf(group, 'Nana') });
  choose(group, alex, 'Sushi');
  Object.assign(group, { resultPickId: pickIdOf(group, sam), revealAt: NOON });
  forgetAccount(group, { userId: sam, now: NOON });

  expect(labelsOf(group)).toEqual(['Sushi', FORMER_MEMBER_PICK, FORMER_MEMBER_PICK]);
  expect(seen(group)).toMatchObject({ title: 'Group spin', members: [{ displayName: 'Alex' }] });
  expect(outcomeOf(seen(group))).toMatchObject({
    pick: { erased: true },
    owner: undefined,
    odds: { slices: 1, of: 3 },
  });
});
