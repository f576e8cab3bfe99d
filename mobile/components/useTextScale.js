/** How many times larger than usual the user has set their text. */
import { useWindowDimensions } from 'react-native';

export const useTextScale = () => useWindowDimensions().fontScale;
