import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { render, screen } from '@testing-library/react-native';

import { colors } from '~/theme/tokens';

import { PlaceMap } from './PlaceMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapKey: true } } }));

const [first, second, third] = SAMPLE_PLACES;
const mapOf = (places, selectedIds) => (
  <PlaceMap places={places} selectedIds={selectedIds} onPressPlace={() => {}} />
);
const map = () => screen.getByLabelText('Map of places');
const pins = () => screen.getAllByLabelText(/Sample/);

test('selecting or reordering places leaves every native pin where it is', () => {
  render(mapOf([first, second, third]));
  const before = pins();
  screen.rerender(mapOf([third, first, second], new Set([second.id])));
  expect(pins().map((pin, index) => pin === before[index])).toEqual([true, true, true]);
  const selected = pins().filter(({ props }) => props.pinColor === colors.accent);
  expect(selected.map(({ props }) => props.coordinate.latitude)).toEqual([second.lat]);
});

test('other places get a new map, which frames them', () => {
  render(mapOf([first, second]));
  const before = map();
  screen.rerender(mapOf([third]));
  expect(map() === before).toBe(false);
  expect(map().props.initialRegion.latitude).toBe(third.lat);
});
