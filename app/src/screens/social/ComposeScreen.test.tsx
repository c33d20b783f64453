import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp, SAM } from '~/testing/renderApp';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
}));

it('points to the settings when photo access is denied, and keeps the caption', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ route: 'Compose', user: SAM });
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Soup');
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  await screen.findByText('Photo access is off');
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  expect(screen.getByDisplayValue('Soup')).toBeTruthy();
});
