import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '~/navigation/navigationRef';
import { renderApp, SAM } from '~/testing/renderApp';

const KEY = 'a7'.repeat(16);
const AT_LINK = { route: 'Lobby', params: { code: 'k7m4px', key: KEY } };
const INVITATION = `GET /invitations/join/K7M4PX?key=${KEY}`;

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a link opened late shows the result and the way there', async () => {
  const place = {
    id: 'r',
    name: 'Ramen Ya',
    lat: 1,
    lng: 2,
    address: '14 Mill Street',
    categories: ['japanese'],
  };
  const choice = { kind: 'place', label: place.name, refId: place.id, place };
  const decided = {
    stage: 'decided',
    title: 'Friday lunch',
    choice,
    decidedAt: new Date().toISOString(),
  };
  await renderApp({
    route: 'Lobby',
    params: { code: 'AAAAAA', key: KEY },
    answers: { [`GET /invitations/join/AAAAAA?key=${KEY}`]: decided },
  });
  expect(await screen.findByRole('heading', { name: 'Ramen Ya' })).toBeTruthy();
  expect(screen.getByText('14 Mill Street')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Directions' })).toBeTruthy();
});

test('a link opened in the phone app asks for a pick, and places it after the mailed code', async () => {
  const pick = jest.fn(() => ({}));
  const answers = {
    [INVITATION]: { stage: 'open', title: 'Friday lunch', inviter: 'Jo', people: 7, spinAt: null },
    'GET /health': { mail: 'smtp' },
    'POST /auth/register': { delivery: 'smtp' },
    'POST /auth/verify': { user: SAM, token: 'fresh' },
    'POST /groups/K7M4PX/join': {},
    'PUT /groups/K7M4PX/pick': pick,
  };
  await renderApp({ ...AT_LINK, answers });
  await screen.findByText('Jo invites you to');
  await press('Continue');
  await screen.findByText('Type a meal, or tap one.');
  await press('Curry');
  await press('Continue');
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Sam');
  fireEvent.changeText(screen.getByLabelText('Email'), SAM.email);
  await press('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');

  // The lobby, which this test gives no answers.
  await screen.findByText('No connection');
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ code: 'K7M4PX' });
  expect(pick.mock.calls.map(([{ data }]) => JSON.parse(data))).toEqual([{ label: 'Curry' }]);
});
