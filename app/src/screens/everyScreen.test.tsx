import { screen } from '@testing-library/react-native';

import { navigationRef } from '~/navigation/navigationRef';
import { stackScreens, tabScreens } from '~/navigation/screens';
import { renderApp, SAM } from '~/testing/renderApp';

const PARAMS = {
  code: 'K7M4PX',
  id: 'chickpea-curry',
  key: '0'.repeat(32),
  part: 'budget',
  receiptId: '0'.repeat(32),
  weekStart: '2027-01-04',
};

const OFFLINE = 'No connection';
const SIGN_IN = 'Sign in to continue';

/** Texts on each screen: always, when signed out, and when signed in. A new screen adds its own. */
const SHOWS = {
  Wheel: { always: ['My wheel', 'Quick idea', 'Spin'] },
  Nearby: { always: ['Search an area', 'Try the sample area'] },
  Planner: { always: ['This week', 'Apply saved menu'] },
  Recipes: { always: ['Catalogue', /^No connection. Showing the recipes that come with/] },
  More: { always: ['Favourites', 'Settings'], out: ['Sign in'], in: ['@sam'] },
  SignIn: { out: ['Create an account', 'Sign in with a password'] },
  Account: { out: [SIGN_IN], in: ['sam@example.com', 'Change password'] },
  Paywall: { always: ['What Premium gives you', 'No ads'] },
  Budget: { out: [SIGN_IN], in: ['Set a monthly budget', 'Add entry'] },
  YourData: { always: ['Your data'], out: [SIGN_IN], in: ['Stored with your account', OFFLINE] },
  DataPart: { out: [SIGN_IN], in: ['Budget', OFFLINE] },
  EraseAccount: { always: ['This can’t be undone'], out: [SIGN_IN], in: ['What will be erased'] },
  Receipt: { always: ['Your receipt', OFFLINE] },
  PrivacyNotice: { always: ['In short', /^Without an account, what you make stays/] },
  GroupSpins: { always: ['Start a group spin', 'Join with a code'] },
  Lobby: { out: ['K7M 4PX'], in: [OFFLINE] },
  CircleInvitation: { always: [OFFLINE] },
  Circle: { out: [SIGN_IN], in: [OFFLINE] },
  CircleSettings: { out: [SIGN_IN], in: [OFFLINE] },
  PlaceDetail: { always: ['Place', OFFLINE] },
  FoodMap: { always: ['No favourites yet'] },
  Grocery: { always: ['Nothing to buy', 'Add item'] },
  RecipeDetail: { always: ['Chickpea curry', 'Save to book', 'Ingredients'] },
  RecipeEditor: { always: ['New recipe', 'Add an ingredient', 'Add a step'] },
  Settings: { always: ['Diet', 'Vegetarian'] },
  Feed: { always: ['Feed'], out: [SIGN_IN], in: [OFFLINE] },
  Compose: { always: ['New post'], out: [SIGN_IN], in: ['Link a place'] },
  Person: { always: ['Profile'], out: [SIGN_IN], in: [OFFLINE] },
  CookIt: { always: ['No recipe matches'] },
  PassThePhone: { always: ['Who is eating?', 'Start picking'] },
};

/** Screens that send someone who is signed out elsewhere. */
const SENDS_TO = { DataPart: 'YourData' };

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
  ['out', undefined],
  ['in', SAM],
])('signed %s, with no connection', (way, user) => {
  // Sign-in leaves by itself when someone is signed in.
  test.each(routes.filter(([name]) => !user || name !== 'SignIn'))(
    '%s shows what it should',
    async (name, route, params) => {
      const texts = [SHOWS[name]?.always, SHOWS[name]?.[way]].flatMap((some) => some ?? []);
      expect(texts).not.toEqual([]);
      await renderApp({ route, params, user });
      for (const text of texts) expect(await screen.findAllByText(text)).not.toEqual([]);
      expect(navigationRef.getCurrentRoute().name).toBe(user ? name : (SENDS_TO[name] ?? name));
      expect(screen.queryByText('Something went wrong')).toBeNull();
    }
  );
});
