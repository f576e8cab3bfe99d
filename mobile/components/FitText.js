/** One line of text that shrinks to its room and is never cut. */
import { Text } from './Text';

// A line height does not shrink with the font. In a box rounded a pixel short, the font would drop to 4 points.
const NATURAL_HEIGHT = { lineHeight: undefined };

export const FitText = ({ style, ...props }) => (
  <Text numberOfLines={1} adjustsFontSizeToFit style={[style, NATURAL_HEIGHT]} {...props} />
);
