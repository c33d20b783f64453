import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '~/navigation/navigationRef';
import { stackScreens, tabScreens } from '~/navigation/screens';
import { renderApp, SAM } from '~/testing/renderApp';

const PARAMS = {
  code: 'K7M4PX',
  id: 'chickpea-curry',
  receiptId: '0'.repeat(32),
  weekStart: '2027-01-04',
};

const routes = [
  ...Object.keys(tabScreens).map((name) => [name, 'Tabs', { screen: name }]),
  ...Object.entries(stackScreens).map(([name, { link }]) => {
    const path = typeof link === 'string' ? link : link.path;
    return [
      name,
      name,
      Object.fromEntries(Object.entries(PARAMS).filter(([key]) => path.includes(`:${key}`))),
    ];
  }),
];

describe.each([
  ['signed out', undefined],
  ['signed in', SAM],
])('%s, with no connection', (_who, user) => {
  // Sign-in leaves by itself when someone is signed in.
  test.each(routes.filter(([name]) => !user || name !== 'SignIn'))(
    '%s opens',
    async (name, route, params) => {
      await renderApp({ route, params, user });
      await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
      expect(navigationRef.getCurrentRoute().name).toBe(name);
      expect(screen.queryByText('Something went wrong')).toBeNull();
      expect(screen.getAllByRole('button').length).toBeGreaterThan(0);
    }
  );
});
