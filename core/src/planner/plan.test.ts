import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { dayOf, daysOfWeek, mondayOf, shiftDay } from '../common/calendar';
import { cuisineChoice } from '../food/choice';
import { checkData } from '../sync/collection';
import { updating } from '../sync/replica';
import { memoryReplica } from '../sync/testing/replica';
import { menus, planSlots } from './collections';
import { changesToApply, menuOfWeek } from './menus';
import { slotFor, slotId, timesOfWeek } from './plan';
import { MONDAY, slot } from './testing/slots';

afterEach(() => vi.unstubAllEnvs());

describe('the week', () => {
  it.each([
    ['America/Denver', '2027-01-05T05:30:00Z', 'Pacific/Auckland'],
    ['Pacific/Auckland', '2027-01-03T11:30:00Z', 'America/Denver'],
  ])('keeps on Monday a dinner planned in %s at %s', async (zone, moment, otherZone) => {
    vi.stubEnv('TZ', zone);
    const { replica, reopen } = memoryReplica();
    const dinner = slot({ date: dayOf(new Date(moment)) });
    await replica.edit([updating(planSlots, slotId(dinner), () => dinner)]);

    for (const readingZone of [zone, otherZone]) {
      vi.stubEnv('TZ', readingZone);
      const [record] = await reopen().list(planSlots, [MONDAY]);
      expect(daysOfWeek(MONDAY).indexOf(record!.data.date)).toBe(0);
    }
  });

  it('has distinct days across a clock change and the new year', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const fortnight = ['2026-10-26', shiftDay('2026-10-26', 7)].flatMap(daysOfWeek);
    expect(new Set(fortnight).size).toBe(14);
    expect(fortnight.at(-1)).toBe('2026-11-08');
    expect(new Set(daysOfWeek('2026-12-28')).size).toBe(7);
    expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  });
});

describe('a slot', () => {
  it('takes a cuisine as plain text', () => {
    expect(slotFor(cuisineChoice('thai'), slot(), 2)).toEqual(slot({ label: 'Thai' }));
  });

  it.each([
    [{ date: '2027-02-30' }, 'Enter a real date.'],
    [{ servings: 0 }, 'Servings must be a whole number from 1 to 100.'],
    [{ label: '  ' }, 'Enter a label.'],
  ])('refuses %o', (fields, message) => {
    expect(() => checkData(planSlots, slot(fields))).toThrow(message);
  });
});

describe('a menu', () => {
  const NEXT = shiftDay(MONDAY, 7);
  const menu = menuOfWeek('Usual', MONDAY, [slot(), slot({ meal: 'lunch', servings: 5 })]);
  const planned = [
    slot({ date: NEXT, label: 'Pie' }),
    slot({ date: NEXT, meal: 'breakfast', label: 'Toast' }),
  ];
  const outcome = (mode: 'overwrite' | 'fillEmpty') =>
    changesToApply(menu, NEXT, planned, mode).map(({ time, slot }) => [time.meal, slot?.servings]);

  it('fills only the empty slots, keeping their servings', () => {
    expect(outcome('fillEmpty')).toEqual([['lunch', 5]]);
  });

  it('overwrites the whole week, emptying what it leaves out', () => {
    expect(outcome('overwrite')).toEqual([
      ['breakfast', undefined],
      ['lunch', 5],
      ['dinner', 2],
    ]);
  });

  it('copies any week onto any empty week', () => {
    const anyTimes = fc.subarray(timesOfWeek(MONDAY), { minLength: 1 });
    fc.assert(
      fc.property(anyTimes, fc.integer({ min: -200, max: 200 }), (times, weeks) => {
        const week = times.map((time, index) => slot({ ...time, servings: index + 1 }));
        const saved = checkData(menus, menuOfWeek('Usual', MONDAY, week));
        const changes = changesToApply(saved, shiftDay(MONDAY, weeks * 7), [], 'fillEmpty');
        expect(changes.map((change) => change.slot)).toEqual(
          week.map((each) => ({ ...each, date: shiftDay(each.date, weeks * 7) }))
        );
      }),
      { seed: 7 }
    );
  });
});
