// Gesture Handler needs no root in a browser, which keeps it out of the first bundle.
export { View as GestureRoot } from 'react-native';
