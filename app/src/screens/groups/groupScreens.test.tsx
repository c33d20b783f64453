import { spin } from '@meal-decider/core/groups/picking';
import { alex, by, choose, groupOf, sam, seen } from '@meal-decider/core/groups/testing/table';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { navigationRef } from '~/navigation/navigationRef';
import { renderApp, SAM } from '~/testing/renderApp';

const user = { ...SAM, id: sam };
const noGroups = { invitations: [], open: [], past: [], cursor: null };

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Serves one group by the real rules. Polls are held until the app aborts them. */
function serve(group) {
  const at = `/groups/${group.code}`;
  const polls = [];
  const state = () => {
    const time = new Date().toISOString();
    return { ...seen(group), askedAt: time, serverTime: time };
  };
  const changing = (change) => (request) => {
    change(JSON.parse(request.data));
    group.version += 1;
    return state();
  };
  const answers = {
    'GET /groups': noGroups,
    [`GET ${at}/picker`]: { usuals: [], seats: [], suggestions: [] },
    'POST /groups': changing(({ title }) => Object.assign(group, { title })),
    [`PUT ${at}/pick`]: changing(({ label, seatId }) => choose(group, sam, label, { seatId })),
    [`POST ${at}/spin`]: changing(() => {
      spin(group, by(sam));
      group.revealAt = Date.now() + 2500;
    }),
    [`GET ${at}`]: ({ params, signal }) => {
      if (params.after === undefined) return state();
      polls.push(signal);
      return new Promise(() => undefined);
    },
  };
  return { answers, openPolls: () => polls.filter(({ aborted }) => !aborted).length };
}

it('takes a host from a new group to its result', async () => {
  const group = groupOf([alex]);
  choose(group, alex, 'Sushi');
  await renderApp({ route: 'GroupSpins', user, answers: serve(group).answers });
  await press('Start a group spin');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Supper');
  await press('Create group');
  expect(await screen.findByText('1 of 2 have picked')).toBeOnTheScreen();

  await press('Other picks');
  const field = await screen.findByPlaceholderText('Something else…');
  fireEvent.changeText(field, 'Tacos');
  fireEvent(field, 'submitEditing');
  await screen.findByText('2 of 2 have picked');
  await press('Spin for everyone');
  await screen.findByText('Spinning for everyone');
  expect(screen.queryByTestId('spin-result')).toBeNull();

  const result = await screen.findByTestId('spin-result');
  expect(result).toHaveTextContent(
    group.picks.find(({ id }) => id === group.resultPickId).choice.label
  );
});

it('stops polling while the phone is locked or the screen is left, and catches up after', async () => {
  const group = groupOf([alex]);
  const { answers, openPolls } = serve(group);
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state) =>
    act(async () => {
      AppState.currentState = state;
      listeners.forEach((listener) => listener(state));
    });
  await renderApp({ route: 'Lobby', params: { code: group.code }, user, answers });
  await waitFor(() => expect(openPolls()).toBe(1));

  await become('background');
  expect(openPolls()).toBe(0);
  choose(group, alex, 'Sushi');
  await become('active');
  await screen.findByText('1 of 2 have picked');
  await waitFor(() => expect(openPolls()).toBe(1));

  await act(async () => navigationRef.goBack());
  expect(openPolls()).toBe(0);
});

it('says that there is no connection', async () => {
  await renderApp({ route: 'Lobby', params: { code: 'K7M4PX' }, user });
  expect(await screen.findByText(/will catch up by itself/)).toBeOnTheScreen();
});
