import { placeChoice, recipeChoice } from '@meal-decider/core/food/choice';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';

import { serverCache } from '~/api/serverCache';
import { answerCalls } from '~/testing/renderApp';

import { ResultLeads } from './ResultLeads';

const RECIPE_ID = '3f1c9a52-7d0e-4b8a-9c55-2e6f1a0b7d44';
const place = (id) =>
  placeChoice({ id, name: 'Roma', lat: 60.17, lng: 24.94, address: '', categories: [] });
const notFound = (code) => (config) => {
  throw new AxiosError('Not found', '', config, null, {
    config,
    status: 404,
    data: { code, message: 'Gone.' },
  });
};

function show(choice, answers) {
  answerCalls(answers);
  render(
    <QueryClientProvider client={serverCache()}>
      <NavigationContainer>
        <ResultLeads choice={choice} />
      </NavigationContainer>
    </QueryClientProvider>
  );
}

test('a place gives directions without a connection', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  show(place('offline'));
  await waitFor(() => expect(serverCache().isFetching()).toBe(0));
  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('60.17,24.94'));
});

test.each([
  ['place', place('closed'), { 'GET /places/closed': notFound('place_not_found') }],
  [
    'recipe',
    recipeChoice({ id: RECIPE_ID, title: 'Stew' }),
    { 'POST /recipes/lookup': { recipes: [] } },
  ],
])('a deleted %s is left as plain text', async (_kind, choice, answers) => {
  show(choice, answers);
  expect(screen.getAllByRole('button')).toHaveLength(2);
  await waitFor(() => expect(screen.getAllByRole('button')).toHaveLength(1));
  expect(screen.getByRole('button', { name: 'Add to planner' })).toBeTruthy();
});
