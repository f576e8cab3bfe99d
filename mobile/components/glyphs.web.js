/** The two icon fonts as plain text. Expo's components would each wait for the font, measure it, and draw again. */
import fontAwesomeFile from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome.ttf';
import ioniconsFile from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import fontAwesomeCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome.json';
import ioniconsCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text } from 'react-native';
import { stylesBy } from './stylesBy';

function glyphsOf(fontFamily, file, codes) {
  document.fonts.add(new FontFace(fontFamily, `url("${file}")`, { display: 'block' }));
  const lookOf = stylesBy((fontSize, color) => ({ fontFamily, fontSize, color, userSelect: 'none' }));
  return function Glyph({ name, size, color, ...props }) {
    return (
      <Text style={lookOf(size, color)} {...props}>
        {name in codes && String.fromCodePoint(codes[name])}
      </Text>
    );
  };
}

export const FontAwesome = glyphsOf('FontAwesome', fontAwesomeFile, fontAwesomeCodes);
export const Ionicons = glyphsOf('ionicons', ioniconsFile, ioniconsCodes);
