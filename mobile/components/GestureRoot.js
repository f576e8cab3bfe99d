/** Lets native gestures, such as swiping back and pinching a photo, work anywhere below it. */
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
