import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, NativeModules } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

// The real library, over a native side that does nothing.
jest.unmock('react-native-keyboard-controller');
NativeModules.KeyboardController = new Proxy({}, { get: () => () => ({}) });
const { KeyboardContext } = require('react-native-keyboard-controller');
const { AboveKeyboard } = require('./AboveKeyboard');

test.each([
  { frame: 'a sheet', inset: 0, tabBar: 0, padding: 300 },
  { frame: 'a screen with a home bar', inset: 34, tabBar: 0, padding: 266 },
  { frame: 'a tab', inset: 0, tabBar: 80, padding: 220 },
])('$frame ends at a keyboard that was open before it', async ({ inset, tabBar, padding }) => {
  const keyboard = {
    reanimated: { height: makeMutable(-300), progress: makeMutable(1) },
    setKeyboardHandlers: () => () => {},
  };
  render(
    <KeyboardContext value={keyboard}>
      <AboveKeyboard inset={inset} style={{ paddingTop: 24 }} />
    </KeyboardContext>
  );
  const view = screen.getByTestId('above-keyboard');
  const layout = { x: 0, y: 0, width: 390, height: Dimensions.get('window').height - tabBar };
  fireEvent(view, 'layout', { nativeEvent: { layout } });
  await waitFor(() => expect(view).toHaveAnimatedStyle({ paddingBottom: padding }), {
    timeout: 5000,
  });
});
