/** A form's scroll view. Android keeps the field being typed in above the keyboard by itself. */
export { ScrollView as Scroller } from 'react-native';
