import { describe, expect, it } from 'vitest';

import { CUISINES } from '../food/cuisines';
import { favourites } from './collections';
import { directionsLink } from './directions';
import { cuisinesIn, describeCategories, placeSchema } from './place';
import { SAMPLE_AREA } from './sample/area';
import { SAMPLE_PLACES } from './sample/district';
import { nearestFirst, passesFilters, placeSearchSchema } from './search';
import { summariseTips, tipDraftSchema } from './tips';

const here = { lat: '60.17', lng: '24.94', radius: '2' };

describe('the search query', () => {
  it('reads values as people type them', () => {
    const typed = { lat: ' 60,17', lng: '24.94', radius: '0,5', cuisine: ' Pizza; Coffee_Shop' };
    expect(
      placeSearchSchema.parse({ ...typed, price: ['1', '2'], minRating: '', openNow: 'TRUE' })
    ).toEqual({
      lat: 60.17,
      lng: 24.94,
      radius: 0.5,
      cuisine: ['pizza', 'coffee'],
      price: [1, 2],
      openNow: true,
    });
  });

  it.each([
    [{ lat: '91' }, 'Latitude must be between -90 and 90.'],
    [{ lat: '' }, 'Latitude must be between -90 and 90.'],
    [{ lng: 'east' }, 'Longitude must be between -180 and 180.'],
    [{ radius: '2000' }, 'The distance must be between 0.5 and 25 km.'],
    [{ price: '5' }, 'The price level must be 1, 2, 3 or 4.'],
    [{ minRating: '11' }, 'The rating must be between 0 and 10.'],
    [{ openNow: 'maybe' }, 'Open now must be true or false.'],
  ])('refuses %o', (bad, message) => {
    expect(placeSearchSchema.safeParse({ ...here, ...bad }).error.issues[0].message).toBe(message);
  });
});

describe('categories', () => {
  it('splits a list of cuisines', () => {
    expect(cuisinesIn('Pizza; kebab;;pizzeria,Middle Eastern')).toEqual([
      'pizza',
      'kebab',
      'middle-eastern',
    ]);
  });

  it('names the kind of place only when no cuisine is known', () => {
    expect(describeCategories(['pizza', 'kebab', 'fast-food'])).toBe('Pizza, Kebab');
    expect(describeCategories(['fast-food'])).toBe('Fast Food');
  });
});

describe('the sample district', () => {
  it('holds 60 valid places, all marked and within reach, with every cuisine', () => {
    expect(new Set(SAMPLE_PLACES.map((place) => placeSchema.parse(place).id)).size).toBe(60);
    expect(SAMPLE_PLACES.every(({ sample }) => sample)).toBe(true);
    expect(nearestFirst(SAMPLE_PLACES, SAMPLE_AREA, 25)).toHaveLength(60);
    expect(SAMPLE_PLACES.flatMap(({ categories }) => categories)).toEqual(
      expect.arrayContaining([...CUISINES])
    );
  });

  it('leaves unrated places out of a filter on the rating', () => {
    const names = (filters) =>
      SAMPLE_PLACES.filter((place) => passesFilters(place, { cuisine: ['pizza'], ...filters })).map(
        ({ name }) => name
      );
    expect(names({})).toContain('Two Basil Leaves');
    expect(names({ minRating: 8.5 })).toEqual(['Ember & Crust', 'Nonna Pia’s Oven']);
    expect(names({ price: [3, 4] })).toEqual(['Dough Meridian']);
  });
});

describe('tips', () => {
  it('averages only what was said', () => {
    const tips = [
      { rating: 9, price: 1 },
      { rating: 8, price: 2 },
      { rating: 8 },
      { text: 'Nice' },
    ];
    const drafts = tips.map((tip) => tipDraftSchema.parse(tip));
    expect(summariseTips(drafts)).toEqual({ rating: 8.3, price: 2, photoUrls: [] });
    expect(summariseTips(drafts.slice(3))).toEqual({ rating: null, price: null, photoUrls: [] });
  });

  it('refuses a tip that says nothing', () => {
    expect(tipDraftSchema.safeParse({ text: '  ' }).error.issues[0].message).toMatch(
      /Write a few words/
    );
  });

  it('stay out of a favourite’s snapshot', () => {
    const [place] = SAMPLE_PLACES;
    const favourite = {
      placeId: place.id,
      placeSnapshot: place,
      createdAt: '2027-01-05T12:00:00Z',
    };
    const kept = Object.keys(favourites.schema.parse(favourite).placeSnapshot);
    expect(kept).toEqual([
      'id',
      'name',
      'lat',
      'lng',
      'address',
      'categories',
      'diets',
      'lacksDiets',
      'sample',
    ]);
  });
});

describe('directionsLink', () => {
  it('keeps a name from breaking out of the link, and tiny numbers plain', () => {
    expect(directionsLink({ name: 'A&B (#1)?', lat: 51.5, lng: 1e-7 }, 'android')).toBe(
      'geo:51.5,0?q=51.5,0(A%26B%20%231%3F)'
    );
  });
});
