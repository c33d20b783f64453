import { expect, it } from 'vitest';

import { resolveSettings } from './defaults';

it.each([
  ['US', 'USD', 'imperial'],
  ['GB', 'GBP', 'imperial'],
  ['fi', 'EUR', 'metric'],
  ['CH', 'CHF', 'metric'],
  ['KR', 'KRW', 'metric'],
  ['SN', 'XOF', 'metric'],
  [null, 'USD', 'metric'],
])('derives the defaults of a browser in %s', (regionCode, currency, units) => {
  expect(resolveSettings([], { regionCode })).toMatchObject({ currency, units });
});

it('prefers the phone’s own preferences to its region, and a choice to both', () => {
  const phone = { regionCode: 'US', currencyCode: 'CAD', measurementSystem: 'metric' };
  expect(resolveSettings([], phone)).toMatchObject({ currency: 'CAD', units: 'metric' });
  expect(resolveSettings([{ key: 'currency', value: 'JPY' }], phone)).toEqual({
    diets: [],
    currency: 'JPY',
    units: 'metric',
    notifications: true,
  });
});

it('keeps amounts in the currency that they were entered in, until another is chosen', () => {
  const entered = { key: 'amountsIn', value: 'KRW' };
  const chosen = { key: 'currency', value: 'JPY' };
  expect(resolveSettings([entered], { regionCode: 'US' }).currency).toBe('KRW');
  expect(resolveSettings([chosen, entered], { regionCode: 'US' }).currency).toBe('JPY');
});
