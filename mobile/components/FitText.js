/** One line of text that shrinks to its room and is never cut. */
import { Text } from './Text';

export const FitText = (props) => <Text numberOfLines={1} adjustsFontSizeToFit {...props} />;
