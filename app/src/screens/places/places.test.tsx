import { SAMPLE_PLACES } from '@meal-decider/core/places/sample/district';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { PlaceMap } from '~/components/places/map/PlaceMap';
import { renderApp } from '~/testing/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
}));

const place = { ...SAMPLE_PLACES[0], name: 'Café (Old) & Co', lat: -33.8688, lng: 151.2093 };

it('opens this phone’s maps app at the place, with no connection', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ route: 'PlaceDetail', params: { id: place.id, snapshot: place } });
  fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));
  const links = {
    ios: 'https://maps.apple.com/?daddr=-33.8688,151.2093',
    android: 'geo:-33.8688,151.2093?q=-33.8688,151.2093(Caf%C3%A9%20Old%20%26%20Co)',
  };
  await waitFor(() => expect(openURL.mock.calls).toEqual([[links[Platform.OS]]]));
  await screen.findByText('Directions still works. Tips need a connection.');
});

it('explains before the system asks for the position, and offers a typed area after a no', async () => {
  await renderApp({ route: 'Tabs', params: { screen: 'Nearby' } });
  await screen.findByText('Find places near you');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await screen.findByText('Location is off');
  expect(screen.getByRole('button', { name: 'Search an area' })).toBeTruthy();
});

it('uses the phone’s map, or on Android without a key the drawn one', async () => {
  const onPressPlace = jest.fn();
  render(<PlaceMap places={[place]} onPressPlace={onPressPlace} />);
  fireEvent(screen.getByLabelText('Map of places'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });
  fireEvent.press(await screen.findByLabelText('Café (Old) & Co (Sample)'));
  expect(onPressPlace).toHaveBeenCalledWith(place);
  expect(screen.queryByLabelText('Zoom in') !== null).toBe(Platform.OS === 'android');
});
