import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { handOver } from './hosting';
import { MAX_VISITORS, OPEN_FOR_MS } from './limits';
import { powersOver } from './lobby';
import { addSeat, cancel, join, leave, removeMember, setLocked } from './membership';
import { spin } from './picking';
import { alex, by, choose, groupOf, idOf, jo, labelsOf, max, NOON } from './testing/table';
import { refusalOf, sam, seatIdOf, seen } from './testing/table';

it('says why someone cannot join, and lets a member back in regardless', () => {
  const locked = groupOf([alex]);
  setLocked(locked, by(sam), true);
  const cancelled = groupOf([alex]);
  cancel(cancelled, by(sam));
  const spun = groupOf([alex]);
  choose(spun, sam, 'Tacos');
  choose(spun, alex, 'Sushi');
  spin(spun, by(sam));
  const full = groupOf([alex]);
  for (let seat = 3; seat <= 20; seat++) addSeat(full, by(sam), `Seat ${seat}`);

  const groups = [locked, cancelled, spun, full];
  expect(groups.map((group) => refusalOf(() => join(group, by(jo))))).toEqual([
    'group_locked',
    'group_cancelled',
    'already_spun',
    'group_full',
  ]);
  for (const group of groups) expect(refusalOf(() => join(group, by(alex)))).toBeUndefined();
  expect(refusalOf(() => addSeat(full, by(sam), 'Nana'))).toBe('group_full');
  expect(refusalOf(() => join(groupOf([]), by(jo, NOON + OPEN_FOR_MS)))).toBe('group_expired');
});

it('keeps a removed member out, and takes their pick off the wheel', () => {
  const group = groupOf([alex]);
  choose(group, alex, 'Sushi');
  removeMember(group, by(sam), idOf(group, alex));
  expect(labelsOf(group)).toEqual([]);
  expect(refusalOf(() => leave(group, by(alex)))).toBe('removed');
  expect(refusalOf(() => join(group, by(alex)))).toBe('removed');
  expect(refusalOf(() => removeMember(group, by(sam), idOf(group, sam)))).toBe(
    'cannot_remove_self'
  );
});

it('passes hosting to the longest-standing member, never to a seat', () => {
  const group = groupOf([]);
  addSeat(group, by(sam), 'Nana');
  for (const guest of [alex, jo, max]) join(group, by(guest));
  expect(refusalOf(() => handOver(group, by(sam), seatIdOf(group, 'Nana')))).toBe(
    'seat_cannot_host'
  );
  leave(group, by(alex));
  join(group, by(alex));
  leave(group, by(sam));
  expect(group.hostId).toBe(jo);

  for (const guest of [jo, max, alex]) leave(group, by(guest));
  expect(seen(group)).toMatchObject({ status: 'closed', hostId: null });
});

it('shows who added a seat, and lets only them and the host choose for it', () => {
  const group = groupOf([alex]);
  addSeat(group, by(sam), 'Nana');
  expect(refusalOf(() => addSeat(group, by(sam), 'NANA'))).toBe('seat_name_taken');
  const seatId = seatIdOf(group, 'Nana');
  expect(refusalOf(() => choose(group, alex, 'Stew', { seatId }))).toBe('host_only');
  expect(refusalOf(() => choose(group, sam, 'Stew', { seatId: idOf(group, alex) }))).toBe(
    'not_a_seat'
  );
  choose(group, sam, 'Stew', { seatId });

  const state = seen(group);
  const nana = state.members[2];
  expect(nana).toMatchObject({ userId: null, turn: 'picked', seatedBy: { displayName: 'Sam' } });
  expect(powersOver(state, sam, nana)).toEqual({
    choose: true,
    enterFor: false,
    veto: false,
    remove: true,
    handOver: false,
  });
  expect(Object.values(powersOver(state, alex, nana))).not.toContain(true);

  handOver(group, by(sam), idOf(group, alex));
  for (const minder of [sam, alex]) {
    expect(powersOver(seen(group), minder, nana).choose).toBe(true);
    expect(refusalOf(() => choose(group, minder, 'Soup', { seatId }))).toBeUndefined();
  }
});

it('stops growing when people keep coming and going', () => {
  const group = groupOf([]);
  for (let visitor = 1; visitor < MAX_VISITORS; visitor++) {
    const act = by(randomUUID());
    join(group, act);
    leave(group, act);
  }
  expect(refusalOf(() => join(group, by(alex)))).toBe('group_full');
});
