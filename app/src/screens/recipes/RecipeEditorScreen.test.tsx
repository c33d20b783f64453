import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '~/testing/renderApp';

jest.mock('~/services/photos/library', () => ({ mayOpenLibrary: async () => false }));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test.each(['Add a photo', 'Add a photo to step 1'])(
  '“%s” without photo access points to the settings, and keeps what is typed',
  async (name) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
    await renderApp({ route: 'RecipeEditor' });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Pie');

    await press(name);
    await press('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pie');
  }
);
