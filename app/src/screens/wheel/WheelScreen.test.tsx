import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { renderApp } from '~/testing/renderApp';

// Jest's views have no native tag, which the drag library's scroll tracking warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const expectWheel = (labels) =>
  screen.findByLabelText(`A wheel with ${labels.length} options: ${labels.join(', ')}`);

test('three typed dinners are spun, and the winner is spoken and set aside', async () => {
  const dinners = ['Tacos', 'Sushi', 'Pizza'];
  await renderApp();
  await screen.findByText('Add at least 2 options to spin');
  expect(screen.getByRole('button', { name: 'Spin' })).toBeDisabled();

  await press('Add options');
  const field = await screen.findByLabelText('Option');
  fireEvent.changeText(field, 'Tacos');
  fireEvent(field, 'submitEditing');
  fireEvent.changeText(field, '- Sushi\n- Pizza');
  await screen.findByText('3 of 20');
  await press('Done');
  await expectWheel(dinners);

  await press('Spin');
  await screen.findByText('Spinning…');
  expect(screen.getAllByTestId('wheel-slice', { includeHiddenElements: true })).toHaveLength(3);
  const winner = (await screen.findByTestId('spin-result')).props.children;
  expect(dinners).toContain(winner);
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `The wheel says: ${winner}`
    )
  );

  await press('Not tonight');
  await expectWheel(dinners.filter((label) => label !== winner));
  await press('Undo');
  await expectWheel(dinners);
});
