import { describe, expect, it } from 'vitest';

import { OPEN_FOR_MS, REVEAL_DELAY_MS } from './limits';
import { oddsOf, outcomeOf, stillAwaited } from './lobby';
import { join, leave } from './membership';
import { pass, shareDiets, spin, veto } from './picking';
import { sameChoice } from './sameness';
import { alex, by, choose, groupOf, jo, labelsOf, max, NOON } from './testing/table';
import { people, pickIdOf, refusalOf, sam, seen } from './testing/table';
import { summaryOf } from './view';

function dinner(oneVetoEach = false) {
  const group = groupOf([alex, jo, max], { oneVetoEach });
  choose(group, jo, 'Dal');
  choose(group, alex, 'Pizza');
  choose(group, sam, 'Tacos');
  return group;
}

describe('picks', () => {
  it('keeps one per member, in the order that members arrived', () => {
    const group = dinner();
    choose(group, sam, 'Ramen');
    expect(labelsOf(group)).toEqual(['Ramen', 'Pizza', 'Dal']);
    expect(stillAwaited(seen(group))).toEqual(['Max']);
  });

  it('gives no slice to someone who passes, and does not wait for them', () => {
    const group = dinner();
    pass(group, by(max));
    pass(group, by(jo));
    expect(labelsOf(group)).toEqual(['Tacos', 'Pizza']);
    expect(stillAwaited(seen(group))).toEqual([]);
  });

  it('adds up the odds of equal picks', () => {
    const group = dinner();
    choose(group, max, 'pízza! 🍕');
    const state = seen(group);
    expect(state.picks.map((pick) => oddsOf(state, pick).slices)).toEqual([1, 2, 1, 2]);
    expect(oddsOf(state, state.picks[0]).of).toBe(4);
  });

  it('tells meals apart by what they point at, and by emoji where that is all there is', () => {
    const text = (label: string) => ({ kind: 'text' as const, label });
    const recipe = (label: string) => ({ kind: 'recipe' as const, label, refId: 'dal' });
    expect(sameChoice(recipe('Dal'), recipe('Lentils'))).toBe(true);
    expect(sameChoice(text('🍕'), text('🍣'))).toBe(false);
    expect(sameChoice(text('寿司'), text('ラーメン'))).toBe(false);
  });

  it('flags only known clashes with diets that are shared now', () => {
    const group = dinner();
    choose(group, max, 'Beef stew', { lacksDiets: ['vegan', 'keto'] });
    const clashes = () => seen(group).picks.map((pick) => pick.clashes);
    expect(clashes()).toEqual([[], [], [], []]);
    shareDiets(group, by(jo), ['vegan', 'gluten-free']);
    expect(clashes()).toEqual([[], [], [], ['vegan']]);
    spin(group, by(sam));
    expect(group.members.flatMap(({ diets }) => diets)).toEqual([]);
  });
});

describe('vetoes', () => {
  it('are off unless the group was made with them', () => {
    const group = dinner();
    expect(refusalOf(() => veto(group, by(jo), pickIdOf(group, alex)))).toBe('no_vetoes');
  });

  it('strike a meal for everyone and for good, and its owners pick again', () => {
    const group = dinner(true);
    choose(group, max, 'PIZZA');
    veto(group, by(jo), pickIdOf(group, alex));
    expect(labelsOf(group)).toEqual(['Tacos', 'Dal']);
    expect(stillAwaited(seen(group))).toEqual(['Alex', 'Max']);
    expect(seen(group).struck[0]).toMatchObject({ label: 'Pizza', struckBy: 'Jo' });
    leave(group, by(alex));
    expect(refusalOf(() => choose(group, sam, 'Piz-za.'))).toBe('pick_struck');
  });

  it('come one each, however often a member retries or rejoins', () => {
    const group = dinner(true);
    const pizza = pickIdOf(group, alex);
    expect(refusalOf(() => veto(group, by(alex), pizza))).toBe('own_pick');
    veto(group, by(jo), pizza);
    veto(group, by(jo), pizza);
    leave(group, by(jo));
    join(group, by(jo));
    expect(refusalOf(() => veto(group, by(jo), pickIdOf(group, sam)))).toBe('veto_spent');
  });

  it('are not spent on a pick that has just changed', () => {
    const group = dinner(true);
    const pizza = pickIdOf(group, alex);
    choose(group, alex, 'Salad');
    expect(refusalOf(() => veto(group, by(jo), pizza))).toBe('pick_gone');
    expect(seen(group).members.map(({ hasVeto }) => hasVeto)).not.toContain(false);
  });
});

describe('the spin', () => {
  it('takes the host and two picks', () => {
    const group = groupOf([alex]);
    choose(group, sam, 'Tacos');
    expect(refusalOf(() => spin(group, by(sam)))).toBe('too_few_picks');
    choose(group, alex, 'Sushi');
    expect(refusalOf(() => spin(group, by(alex)))).toBe('host_only');
    expect(refusalOf(() => spin(group, by(sam, NOON + OPEN_FOR_MS)))).toBe('group_expired');
  });

  it('is final, and stays readable after the group closes', () => {
    const group = dinner();
    spin(group, by(sam));
    const first = structuredClone(group);
    for (let retry = 0; retry < 20; retry++) spin(group, by(sam, NOON + retry));
    expect(refusalOf(() => choose(group, max, 'Soup'))).toBe('already_spun');
    expect(group).toEqual(first);

    const later = seen(group, NOON + OPEN_FOR_MS);
    expect(later.status).toBe('closed');
    expect(outcomeOf(later)).toMatchObject({ pick: { id: first.resultPickId }, odds: { of: 3 } });
  });

  it('is kept out of the list until the wheels stop', () => {
    const group = dinner();
    spin(group, by(sam));
    const listed = (now: number) => summaryOf(group, { people, circle: [], now }, sam).result;
    expect(listed(NOON + REVEAL_DELAY_MS - 1)).toBeNull();
    expect(listed(NOON + REVEAL_DELAY_MS)?.pickedBy).toBe(
      outcomeOf(seen(group))?.owner?.displayName
    );
  });

  it('gives each live slice one equal share of the random words, and a struck pick none', () => {
    const group = dinner(true);
    choose(group, max, 'Liver');
    veto(group, by(jo), pickIdOf(group, max));
    const winners = Array.from({ length: 6 }, (_, word) => {
      const draft = structuredClone(group);
      spin(draft, { ...by(sam), fill: (target) => target.fill(word) });
      return outcomeOf(seen(draft))?.pick.label;
    });
    expect(winners.sort()).toEqual(['Dal', 'Dal', 'Pizza', 'Pizza', 'Tacos', 'Tacos']);
  });
});
