import { haversineKm } from '@meal-decider/core/places/geometry';
import { SAMPLE_AREA } from '@meal-decider/core/places/sample/area';
import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';

import { pickPhoto } from './support/photos';
import { accessFaults, expect, signIn, test } from './support/test';
import { sliceLabels } from './support/wheel';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const rows = (page) => page.getByTestId('place-row').filter({ visible: true });
const at = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

test.describe('in the sample district', () => {
  test.use({ ...at(SAMPLE_AREA), locale: 'en-IE' });

  test('lists only pizza within 2 km, and Directions opens at the place', async ({ page }) => {
    await page.goto('/nearby');
    await button(page, 'Filters').click();
    await button(page, 'Pizza').click();
    await button(page, 'Show places').click();

    const pizza = SAMPLE_PLACES.filter(({ categories }) => categories.includes('pizza'));
    const near = pizza.filter((place) => haversineKm(SAMPLE_AREA, place) <= 2);
    expect(near.length).toBeLessThan(pizza.length);
    await expect(rows(page)).toHaveCount(near.length);
    for (const { name } of near)
      await expect(rows(page).filter({ hasText: name })).toContainText(/Pizza.*Sample/);
    expect(await accessFaults(page)).toEqual([]);

    const [place] = near;
    await button(page, 'Map').click();
    await button(page, `${place.name} (Sample)`).click();
    await expect(page).toHaveURL(`/places/${place.id}`);
    // The link is caught, so that the test visits no other host.
    await page.evaluate(() => (window.open = (url) => void (window.opened = url)));
    await button(page, 'Directions').click();
    expect(await page.evaluate(() => window.opened)).toBe(
      `https://www.google.com/maps/dir/?api=1&destination=${place.lat},${place.lng}`
    );
    expect(await accessFaults(page)).toEqual([]);
  });

  test('opens the paywall at the 26th favourite', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 2800 });
    await page.goto('/nearby');
    const hearts = page.getByRole('button', { name: /^Add .* to favourites$/ });
    for (let kept = 1; kept <= 25; kept++) {
      await hearts.first().click();
      await expect(page.getByRole('button', { name: /^Remove .* from favourites$/ })).toHaveCount(
        kept
      );
    }
    await hearts.first().click();
    await expect(page).toHaveURL(/premium|paywall/);

    await page.goto('/favourites');
    await expect(page.getByText('25 of 25 places')).toBeVisible();
    await page
      .getByRole('button', { name: /^Remove / })
      .first()
      .click();
    await expect(page.getByText('24 of 25 places')).toBeVisible();
  });

  test('says so when more places are selected than the wheel has room for', async ({ page }) => {
    await page.goto('/nearby');
    await expect(rows(page).first()).toBeVisible();
    await button(page, 'Select').click();
    await button(page, 'Select all').click();
    await button(page, 'Add 51 to wheel').click();
    await expect(page.getByText('no room for 31 more')).toBeVisible();
    await page.getByRole('tab', { name: 'Wheel' }).click();
    await expect(page.getByTestId('wheel-slice')).toHaveCount(20);
    for (const label of await sliceLabels(page)) expect(label).toMatch(/ \(Sample\)$/);
  });

  test('a tip with a photo gives a place its rating, until it is deleted', async ({
    page,
    signUp,
  }) => {
    await signIn(page, await signUp('Ana'));
    await page.clock.install();
    await page.goto('/places/sample-corner-canteen');
    await expect(page.getByText('Address unknown')).toBeVisible();
    await button(page, 'Write a tip').click();
    await button(page, 'Save').click();
    await expect(page.getByText('Write a few words')).toBeVisible();

    await page.getByRole('textbox', { name: 'Your tip' }).fill('Try the soup');
    await button(page, '9').click();
    await pickPhoto(page);
    await button(page, 'Remove photo').click();
    await button(page, 'Undo').click();
    await expect(button(page, 'Remove photo')).toBeVisible();
    await button(page, 'Save').click();
    await expect(page.getByText('9/10', { exact: true })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Photo of Corner Canteen' })).toBeVisible();

    await button(page, 'Delete your tip').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('No tips yet')).toBeVisible();
    await page.clock.fastForward(9000);
    await expect(page.getByText('9/10')).toHaveCount(0);
  });
});

test('without location, a typed city and then the sample area can be searched', async ({
  page,
}) => {
  await page.goto('/nearby');
  await button(page, 'Search an area').click();
  await page.getByRole('textbox', { name: 'City or address' }).fill('münchen');
  await button(page, 'Munich, Germany').click();
  await expect(button(page, 'Search in Maps')).toBeVisible();
  await page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  await button(page, 'Search in Maps').click();
  expect(await page.evaluate(() => window.opened)).toContain('query=restaurants%20Munich');

  await button(page, 'Try the sample area').click();
  await expect(page.getByText(/places within 1\smi/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Search places by name' }).fill('cornercanteen');
  await expect(rows(page)).toHaveText([/Corner Canteen/]);

  await page.context().setOffline(true);
  await expect(page.getByText('These are your last results')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(button(page, 'Change area: Sample district')).toBeVisible();
});

test('with location allowed, a chosen area is searched and measured from the device', async ({
  newDevice,
}) => {
  const page = await newDevice(null, at({ lat: SAMPLE_AREA.lat + 1, lng: SAMPLE_AREA.lng }));
  await page.goto('/nearby');
  await expect(button(page, 'Search in Maps')).toBeVisible();
  await button(page, 'Try the sample area').click();
  await expect(rows(page).first()).toContainText(/69\smi/);
  await rows(page).first().click();
  await expect(page.getByText(/^69\smi$/)).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Wheel' }).click();
  await button(page, 'Near me').click();
  await expect(page.getByTestId('wheel-slice')).toHaveCount(8);
});

test('with the server down, the last results are marked as stale and hold no position', async ({
  newDevice,
}) => {
  const position = { lat: 45.4612345, lng: 9.18765 };
  const page = await newDevice(null, { ...at(position), locale: 'en-IE' });
  await page.goto('/nearby');
  const first = await rows(page).first().textContent();
  const stored = () => page.context().storageState({ indexedDB: true }).then(JSON.stringify);
  await expect.poll(stored).toContain('lastNearbyResults');
  expect(await stored()).not.toMatch(/45\.4612345|distanceKm/);

  await page.route('**/api/**', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByText('These are your last results')).toBeVisible();
  await expect(rows(page).first()).toHaveText(first);

  await button(page, 'Filters').click();
  const nearer = button(page, 'Decrease distance');
  await nearer.click();
  await nearer.click();
  await expect(nearer).toBeDisabled();
  await button(page, 'Show places').click();
  await expect(rows(page)).toHaveCount(
    SAMPLE_PLACES.filter((place) => haversineKm(position, place) <= 0.5).length
  );
  await rows(page).first().click();
  await expect(button(page, 'Directions')).toBeVisible();
});
