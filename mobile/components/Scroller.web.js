/**
 * A form's scroll view in a browser. react-native-web takes every scroll for a drag, also the browser's own that brings
 * a field above the keyboard, so `keyboardDismissMode` would end the typing as it begins.
 */
import { ScrollView } from 'react-native';

export const Scroller = ({ keyboardDismissMode, ...props }) => <ScrollView {...props} />;
