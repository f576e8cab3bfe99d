/** The native PDF view, as a view that keeps its props. */
import { View } from 'react-native';

export default function Pdf(props) {
  return <View testID="pdf" {...props} />;
}
