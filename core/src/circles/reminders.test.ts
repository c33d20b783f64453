import { expect, it } from 'vitest';

import { remindersFor } from './reminders';

const at = (day, time) => `2027-01-${day}T${time}:00.000Z`;
const now = Date.parse(at(11, '12:00'));
const home = { id: 'home', name: 'Home', upcoming: [at(11, '18:00'), at(12, '18:00')] };
const work = { id: 'work', name: 'Work', upcoming: [at(11, '12:15'), at(12, '12:15')] };
const spinOf = (turn, more = {}) => ({
  id: 'spin',
  circleId: 'home',
  title: 'Home',
  status: 'open',
  spinAt: at(11, '18:00'),
  members: [{ userId: 'sam', turn }],
  ...more,
});
const planned = (wantedIds, spin?) =>
  remindersFor({ circles: [home, work], spin, wantedIds, viewerId: 'sam' }, now).map(
    ({ title, remindAt }) => `${title} ${new Date(remindAt).toISOString().slice(8, 16)}`
  );

it('reminds half an hour before each time of the wanted circles that is still ahead', () => {
  expect(planned(['home', 'work'])).toEqual(['Home 11T17:30', 'Work 12T11:45', 'Home 12T17:30']);
  expect(planned([])).toEqual([]);
});

it('reminds once of an open spin, and not once it is answered or over', () => {
  expect(planned(['home'], spinOf('choosing'))).toEqual(['Home 11T17:30', 'Home 12T17:30']);
  expect(planned(['home'], spinOf('picked'))).toEqual(['Home 12T17:30']);
  expect(planned(['home'], spinOf('choosing', { status: 'spun' }))).toEqual(['Home 12T17:30']);
});

it('reminds of a one-off spin’s set time', () => {
  const party = spinOf('choosing', { circleId: null, title: 'Party', spinAt: at(11, '20:00') });
  expect(planned(['spin'], party)).toEqual(['Party 11T19:30']);
});

it('keeps to what a phone can hold', () => {
  const circles = Array.from({ length: 50 }, () => home);
  expect(remindersFor({ circles, wantedIds: ['home'], viewerId: 'sam' }, now)).toHaveLength(60);
});
