import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Button } from './Button';
import { Field } from './Field';
import { QuestionDialog } from './QuestionDialog';
import { Sheet } from './Sheet';

// The real input, whose stand-in would never write to the native field.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const { Commands } = require(
  Platform.OS === 'ios'
    ? 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent'
    : 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent'
);

function Naming({ tidy = (text) => text, onClose = () => {} }) {
  const [name, setName] = useState('');
  return (
    <Sheet title="Naming" hasDraft={name !== ''} onClose={onClose}>
      <Field label="Name" value={name} onChangeText={(text) => setName(tidy(text))} />
    </Sheet>
  );
}

const show = (ui) =>
  render(
    <PaperProvider>
      {ui}
      <QuestionDialog />
    </PaperProvider>
  );

const type = (text) =>
  fireEvent(screen.getByLabelText('Name'), 'change', { nativeEvent: { text, eventCount: 1 } });

afterEach(() => jest.restoreAllMocks());

test('typing in a sheet is not written over, which would move the cursor', () => {
  const write = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation();
  show(<Naming />);
  type('Sam');
  expect(screen.getByLabelText('Name')).toHaveProp('text', 'Sam');
  expect(write).not.toHaveBeenCalled();
});

test('a field still gives way to an owner that turns the typing down', () => {
  const write = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation();
  show(<Naming tidy={() => ''} />);
  type('Sam');
  expect(write.mock.calls.map(([, , text]) => text)).toEqual(['']);
});

test('a sheet ends the typing in the field that it covers', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  show(<Naming />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('Back asks before a draft is lost, and then answers the question', async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const back = () => act(async () => expect(listeners.at(-1)()).toBe(true));
  const onClose = jest.fn();
  show(<Naming onClose={onClose} />);
  type('Sam');

  await back();
  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  await back();
  expect(screen.queryByRole('button', { name: 'Keep editing' })).toBeNull();
  expect(onClose).not.toHaveBeenCalled();

  await back();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard' })));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a button does not grow, since Yoga would give it the height of the screen', () => {
  show(<Button label="Spin" onPress={() => {}} />);
  expect(StyleSheet.flatten(screen.getByRole('button').props.style).flexGrow).toBeUndefined();
});
