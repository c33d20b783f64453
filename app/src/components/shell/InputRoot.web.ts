// A browser needs no root for gestures or the keyboard, which keeps both out of the first bundle.
export { View as InputRoot } from 'react-native';
