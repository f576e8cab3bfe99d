/** A form's scroll view. Android and browsers keep the field being typed in above the keyboard by themselves. */
export { ScrollView as Scroller } from 'react-native';
