import { expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '../../platform/durations';
import { serverForFile } from '../../testing/fixtures';
import { bodyOf } from '../../testing/household';
import { lobbyOf, ok, signUpAll } from '../groups/testing/lobby';
import { circleOf, pass, pickAll, winsOf } from './testing/home';

const server = await serverForFile({ runJobs: false });
const NIGHTLY = { weekdays: [1, 2, 3, 4, 5, 6, 7], time: '18:00' };

/** On the morning of the day before Berlin's clocks go forward. Alex sets the schedule. */
async function household() {
  await pass(server, '2027-03-27T08:00:00Z');
  const [sam, alex] = await signUpAll(server, 'Sam', 'Alex');
  const circle = await circleOf([sam, alex], { timeZone: 'Europe/Berlin' });
  const scheduled = await bodyOf(alex.put(`${circle.home}/schedule`, NIGHTLY));
  const openSpin = async () => `/groups/${(await circle.read()).openCode}`;
  return { sam, alex, ...circle, scheduled, openSpin };
}

it('opens six hours before and spins at the time, across a change of the clocks', async () => {
  const { sam, alex, read, scheduled, openSpin } = await household();
  expect(scheduled.nextSpinAt).toBe('2027-03-27T17:00:00.000Z');
  await pass(server, '2027-03-27T10:59:59Z');
  expect((await read()).openCode).toBeNull();
  await pass(server, '2027-03-27T11:00:00Z');

  const at = await openSpin();
  expect(await pickAll(at, [sam, alex], ['Dal', 'Dal'])).toMatchObject({
    hostId: alex.id,
    spinAt: scheduled.nextSpinAt,
  });
  expect((await read()).upcoming).toEqual(scheduled.upcoming);
  await pass(server, scheduled.nextSpinAt);
  const after = await read();
  expect(winsOf(after)).toEqual({ Sam: 1, Alex: 1 });
  expect(after).toMatchObject({ openCode: null, nextSpinAt: '2027-03-28T16:00:00.000Z' });
});

it('adopts an open spin, but waits for one with an earlier time of its own', async () => {
  const { sam, alex, start, openSpin } = await household();
  const lunch = await start(sam);
  await pickAll(lunch.at, [sam], ['Soup']);
  await ok(sam.put(`${lunch.at}/timer`, { spinAt: '2027-03-27T12:30:00+01:00' }));
  await pass(server, '2027-03-27T11:00:00Z');
  expect((await ok(sam.get(lunch.at))).spinAt).toBe('2027-03-27T11:30:00.000Z');
  await pass(server, 30 * MINUTE);
  expect(await ok(sam.get(await openSpin()))).toMatchObject({
    picks: [],
    spinAt: '2027-03-27T17:00:00.000Z',
  });

  await pass(server, '2027-03-27T17:00:00Z');
  await pass(server, '2027-03-28T09:00:00Z');
  const early = await start(sam);
  await pass(server, HOUR);
  expect(await ok(sam.get(early.at))).toMatchObject({
    hostId: alex.id,
    spinAt: '2027-03-28T16:00:00.000Z',
  });
});

it('opens on time in place of yesterday’s empty spin, which would expire first', async () => {
  const { sam, alex, start, openSpin } = await household();
  await pass(server, '2027-03-27T11:00:00Z');
  await ok(alex.post(`${await openSpin()}/cancel`));
  await pass(server, '2027-03-27T15:00:00Z');
  const forgotten = await start(sam);

  await pass(server, '2027-03-28T10:00:00Z');
  expect(await ok(sam.get(forgotten.at))).toMatchObject({ status: 'closed', unanswered: true });
  expect((await ok(sam.get(await openSpin()))).spinAt).toBe('2027-03-28T16:00:00.000Z');
});

it('makes no spin of stand-ins, and pauses after three in a row that nobody answers', async () => {
  const { sam, alex, home, read, openSpin } = await household();
  for (const [account, label] of [
    [sam, 'Pho'],
    [alex, 'Dal'],
  ] as const) {
    await bodyOf(account.put(`${home}/usuals`, { usuals: [{ label }], standIn: true }));
  }
  for (const isAnswered of [false, false, true, false, false, false]) {
    const { nextSpinAt, schedule } = await read();
    expect(schedule!.paused).toBe(false);
    await pass(server, Date.parse(nextSpinAt!) - Date.now() - HOUR);
    const at = await openSpin();
    if (isAnswered) await ok(sam.post(`${at}/pass`));
    await pass(server, HOUR);
    expect(await ok(sam.get(at))).toMatchObject({ status: 'closed', unanswered: true, picks: [] });
  }
  await pass(server, DAY - HOUR);
  expect(await read()).toMatchObject({
    schedule: { paused: true },
    nextSpinAt: null,
    openCode: null,
  });
  expect(await bodyOf(sam.put(`${home}/schedule`, NIGHTLY))).toMatchObject({
    schedule: { paused: false, hostId: sam.id },
    openCode: expect.any(String),
  });
});

it('moves the open spin with the schedule, and frees it when its setter leaves', async () => {
  const { sam, alex, home, read, openSpin } = await household();
  await pass(server, '2027-03-27T15:00:00Z');
  const at = await openSpin();
  await bodyOf(alex.put(`${home}/schedule`, { ...NIGHTLY, time: '19:30' }));
  expect((await ok(sam.get(at))).spinAt).toBe('2027-03-27T18:30:00.000Z');
  await bodyOf(sam.patch(home, { timeZone: 'Europe/London' }));
  expect((await ok(sam.get(at))).spinAt).toBe('2027-03-27T19:30:00.000Z');
  await alex.post(`${home}/leave`);
  expect(await ok(sam.get(at))).toMatchObject({ status: 'open', spinAt: null, hostId: sam.id });
  expect(await read()).toMatchObject({ schedule: null, nextSpinAt: null });
});

it('skips the nights that a server missed', async () => {
  const { read } = await household();
  await pass(server, '2027-03-30T16:30:00Z');
  expect(await read()).toMatchObject({ openCode: null, nextSpinAt: '2027-03-31T16:00:00.000Z' });
});

it('writes a calendar file in the circle’s zone, where a name stays text', async () => {
  const { sam, home, circle } = await household();
  await bodyOf(sam.patch(home, { name: 'Us; END:VEVENT, too' }));
  await bodyOf(sam.put(`${home}/schedule`, { weekdays: [5, 1], time: '7:30' }));
  const { headers, body } = await sam.get(`${home}/calendar`);
  expect(headers.get('content-type')).toContain('text/calendar');
  expect(body.toString().split(/\r?\n/)).toEqual(
    expect.arrayContaining([
      'TZID:Europe/Berlin',
      'DTSTART;TZID=Europe/Berlin:20270329T073000',
      'RRULE:FREQ=WEEKLY;BYDAY=MO,FR',
      'SUMMARY:Us\\; END:VEVENT\\, too: the wheel spins',
      'TRIGGER:-PT30M',
    ])
  );
  expect(body.toString()).not.toContain(circle.inviteUrl.slice(-32));

  await bodyOf(sam.patch(home, { timeZone: 'Asia/Calcutta' }));
  const renamed = (await sam.get(`${home}/calendar`)).body.toString();
  expect(renamed).toMatch(/^TZID:Asia\/Kolkata\r$[^]*^DTSTART;TZID=Asia\/Kolkata:20270329T073000/m);
});

it('writes the calendar file in UTC while the circle’s zone is only an offset', async () => {
  const { sam } = await household();
  const { at } = await lobbyOf([sam], [], { utcOffset: 330 });
  await ok(sam.post(`${at}/cancel`));
  const home = `/circles/${(await ok(sam.post(`${at}/again`))).circleId}`;
  await bodyOf(sam.put(`${home}/schedule`, { weekdays: [1], time: '01:00' }));
  const file = (await sam.get(`${home}/calendar`)).body.toString();
  expect(file).toMatch(/DTSTART;TZID=Etc\/UTC:20270328T193000[^]*BYDAY=SU\r/);
});
