import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { COUNTRIES_WITH_HOLIDAYS } from './holidays';
import { openAt } from './opening-hours';

const HELSINKI = { time_zone: 'Europe/Helsinki', country: 'FI' };

describe('openAt', () => {
  // 8 January 2027 is a Friday, and Helsinki is two hours ahead of UTC in winter.
  it.each([
    ['Fr 18:00-02:00', '2027-01-08T15:59:00Z', false],
    ['Fr 18:00-02:00', '2027-01-08T16:00:00Z', true],
    ['Fr 18:00-02:00', '2027-01-08T23:30:00Z', true],
    ['Fr 18:00-02:00', '2027-01-09T00:00:00Z', false],
    ['Fr 18:00-02:00', '2027-01-07T23:30:00Z', false],
    ['Mo-Th 11:00-22:00; Fr 11:00-03:00; Sa 12:00-03:00', '2027-01-08T23:30:00Z', true],
    ['Mo-Fr 11:00-02:00; Sa 12:00-22:00; Su off', '2027-01-08T23:30:00Z', true],
    ['Mo-Sa 11:00-02:00; Su off', '2027-01-09T23:30:00Z', true],
    ['Fr 18:00-02:00', '2027-07-09T15:30:00Z', true],
    ['Fr 18:00-26:30; Sa off', '2027-01-09T00:15:00Z', true],
    ['Fr 18:00-02:00; Sa off', '2027-01-09T00:15:00Z', false],
    ['24/7; Sa off', '2027-01-08T23:30:00Z', false],
    ['24/7', '2027-01-08T22:00:00Z', true],
    ['Mo-Fr 09:00-17:00; PH off', '2027-01-05T10:00:00Z', true],
    ['Mo-Fr 09:00-17:00; PH off', '2027-01-06T10:00:00Z', false],
    ['"by request"', '2027-01-08T10:00:00Z', null],
    ['ask Maria', '2027-01-08T10:00:00Z', null],
    ['sunrise-sunset', '2027-01-08T10:00:00Z', null],
    [null, '2027-01-08T10:00:00Z', null],
  ])('judges %s at %s', async (hours, moment, isOpen) => {
    expect((await openAt(new Date(moment)))({ ...HELSINKI, hours })).toBe(isOpen);
  });

  it.each([
    ['GB', 'Mo-Su,PH 11:00-23:00', '2027-01-08T12:00Z', true],
    ['GB', 'Mo-Su,PH 11:00-23:00', '2027-01-08T10:00Z', false],
    ['GB', 'Mo-Sa 09:00-17:00; PH off', '2027-01-08T12:00Z', true],
    ['GB', 'Mo-Sa 09:00-17:00; PH off', '2027-01-01T12:00Z', false],
    ['GB', 'Mo-Sa 09:00-17:00; PH off', '2027-11-30T12:00Z', null],
    ['IN', 'PH,Mo-Su 11:00-23:00', '2027-01-08T12:00Z', true],
    ['IN', 'Mo-Sa 09:00-17:00; PH 10:00-14:00', '2027-01-08T12:00Z', true],
    ['IN', 'Mo-Sa 09:00-17:00; PH 10:00-14:00', '2027-01-08T15:00Z', null],
    ['IN', 'Mo-Sa 09:00-17:00; PH off', '2027-01-08T18:00Z', false],
    ['FI', 'Mo-Su 09:00-17:00; SH 09:00-20:00', '2027-01-08T12:00Z', true],
    ['', 'Mo-Su,PH 11:00-23:00', '2027-01-08T12:00Z', true],
    ...[...COUNTRIES_WITH_HOLIDAYS].map((code) => [
      code,
      'PH,Mo-Su 11:00-23:00',
      '2027-01-08T12:00Z',
      true,
    ]),
  ])('judges holidays in %s quietly: %s at %s', async (country, hours, moment, isOpen) => {
    const printed = vi.spyOn(console, 'error');
    onTestFinished(() => printed.mockRestore());
    expect((await openAt(new Date(moment)))({ time_zone: 'UTC', country, hours })).toBe(isOpen);
    expect(printed).not.toHaveBeenCalled();
  });

  it('goes by each place’s own clock', async () => {
    const isOpen = await openAt(new Date('2027-01-08T03:00:00Z'));
    const zones = ['Asia/Tokyo', 'Europe/Helsinki', 'America/Los_Angeles'];
    const answers = zones.map((time_zone) =>
      isOpen({ hours: 'Th,Fr 11:00-20:00', time_zone, country: '' })
    );
    expect(answers).toEqual([true, false, true]);
  });
});
