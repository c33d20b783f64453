import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { screen } from '@testing-library/react-native';

import { renderApp, SAM } from '~/testing/renderApp';

const [place] = SAMPLE_PLACES;
const createdAt = '2027-01-06T18:42:05.000Z';
const ben = { id: 'ben-id', handle: 'ben', displayName: 'Ben', avatarUrl: '/api/media/ben' };
const post = {
  id: 'post-id',
  authorId: ben.id,
  author: ben,
  photoUrl: '/api/media/soup',
  caption: 'Soup weather',
  placeId: place.id,
  place,
  recipeId: 'chickpea-curry',
  recipe: { id: 'chickpea-curry', title: 'Chickpea curry' },
  createdAt,
  hidden: false,
};
const tip = { id: 'tip-id', author: ben, text: 'Ask for rye', rating: 8, price: 2, createdAt };
const stays = ['A past result names a former member.'];

const answers = {
  'GET /feed': { posts: [post], cursor: null },
  'GET /users/ben/posts': { posts: [post], cursor: null },
  'GET /users/ben': {
    ...ben,
    following: true,
    isSelf: false,
    blocked: false,
    followerCount: 3,
    followingCount: 4,
    favourites: [place],
  },
  [`GET /places/${place.id}`]: { ...place, photoUrls: [], openNow: true, listed: true },
  [`GET /places/${place.id}/tips`]: {
    tips: [{ ...tip, photoUrl: '/api/media/rye' }],
    mine: null,
    cursor: null,
  },
  'GET /account/deletion-preview': {
    erased: [
      {
        key: 'favourites',
        label: 'Favourite places',
        count: 14,
        inWords: '14 favourite places',
        part: 'places',
        seenBy: 'Seen by followers',
        keptFor: 'Until erased',
      },
    ],
    staysOfPart: {},
    stays,
  },
  'GET /privacy': {
    stored: [{ name: 'Photos', what: 'Your uploads.', why: 'To show.', keptFor: 'Until deleted.' }],
    stays,
  },
};

test.each([
  ['Feed', undefined, 'Soup weather'],
  ['Person', { handle: 'ben' }, 'Soup weather'],
  ['PlaceDetail', { id: place.id }, 'Ask for rye'],
  ['EraseAccount', undefined, '14 favourites'],
  ['YourData', undefined, '14 favourites'],
  ['DataPart', { part: 'places' }, 'Seen by followers'],
  ['PrivacyNotice', undefined, /Your uploads/],
])('%s shows what the server sent', async (route, params, text) => {
  await renderApp({ route, params, user: SAM, answers });
  expect(await screen.findByText(text)).toBeTruthy();
});
