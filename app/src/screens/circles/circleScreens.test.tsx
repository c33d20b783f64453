import { joinCircle, startCircle } from '@meal-decider/core/circles/membership';
import { setSchedule } from '@meal-decider/core/circles/schedule';
import { openSpin } from '@meal-decider/core/circles/spins';
import { circleStateOf } from '@meal-decider/core/circles/view';
import { takeOver } from '@meal-decider/core/groups/hosting';
import { alex, by, choose, people, sam, seen } from '@meal-decider/core/groups/testing/table';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { pushService } from '~/services/push/pushService';
import { endSignIn, renderApp, SAM } from '~/testing/renderApp';

const user = { ...SAM, id: sam };
const MINUTE_MS = 60_000;

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Serves a circle of Alex and Sam by the real rules, and its spin if it has one. */
function serveHome(spinAge?) {
  const circle = startCircle({ name: 'Home', timeZone: 'UTC' }, by(alex, Date.now()));
  joinCircle(circle, by(sam), new Set());
  const context = { past: [], blocked: new Set() };
  const spin = spinAge && openSpin(circle, by(alex, Date.now() - spinAge), context);
  const circleState = () =>
    circleStateOf(circle, {
      viewerId: sam,
      people,
      publicUrl: 'https://a.example',
      now: Date.now(),
    });
  const spinState = () => {
    const time = new Date().toISOString();
    return { ...seen(spin, Date.now()), askedAt: time, serverTime: time };
  };
  const at = `/circles/${circle.id}`;
  const answers = {
    'GET /tonight': () => ({
      ...{ hint: '', staleAt: null, usuals: [] },
      spin: spin ? spinState() : null,
      circles: [circleState()],
    }),
    [`GET ${at}`]: circleState,
    [`GET ${at}/results`]: { results: [], cursor: null },
    [`PUT ${at}/schedule`]: ({ data }) => {
      setSchedule(circle, by(sam, Date.now()), JSON.parse(data));
      return circleState();
    },
    [`POST /groups/${spin?.code}/take-over`]: () => {
      takeOver(spin, by(sam, Date.now()));
      return spinState();
    },
  };
  return { circle, spin, answers };
}

it('lets a member take over from a host who is away, and then spin', async () => {
  const { spin, answers } = serveHome(16 * MINUTE_MS);
  choose(spin, sam, 'Tacos');
  choose(spin, alex, 'Sushi');
  await renderApp({ user, answers });
  expect(await screen.findByText('Everyone has picked · Alex is away')).toBeOnTheScreen();
  await press('Take over as host');
  expect(await screen.findByRole('button', { name: 'Spin for everyone' })).toBeOnTheScreen();
  expect(spin.hostId).toBe(sam);
});

it('asks for notifications when a schedule is set, reminds of each spin, and stops with the account', async () => {
  const { circle, answers } = serveHome();
  const waiting = [];
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockImplementation(async (one) => waiting.push(one));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    waiting.splice(0)
  );
  await renderApp({ route: 'Circle', params: { id: circle.id }, user, answers });
  await press(/Set a schedule/);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Save the schedule');

  await screen.findByText(/^Reminds you at/);
  const due = circle.schedule.upcoming
    .map((time) => time - 30 * MINUTE_MS)
    .filter((time) => time > Date.now());
  await waitFor(() => expect(waiting.map(({ trigger }) => trigger.date.getTime())).toEqual(due));
  expect(waiting[0].content.title).toBe('Home');

  await endSignIn('expired');
  await waitFor(() => expect(waiting).toEqual([]));
});

it('shows a notice in Expo Go, which cannot make a channel', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('No provider'));
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  const notice = { title: 'Budget', body: '80% is spent' };
  expect(await pushService.requestPermission()).toBe(true);
  await pushService.notifyBudget80(notice);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ content: expect.objectContaining(notice) })
  );
});
