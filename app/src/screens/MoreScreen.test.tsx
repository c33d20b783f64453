import { screen, userEvent } from '@testing-library/react-native';

import { renderApp, SAM } from '~/testing/renderApp';

test('More offers sign-in to a visitor', async () => {
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('More names the person who is signed in', async () => {
  await renderApp({ route: 'Tabs', params: { screen: 'More' }, user: SAM });
  expect(await screen.findByText('@sam')).toBeOnTheScreen();
});
