/** Styles that follow from a few props. Each is made once, since a browser would convert a literal on every render. */
import memoize from 'lodash/memoize.js';
import { StyleSheet } from 'react-native';

export const stylesBy = (styleOf) =>
  memoize(
    (...choices) => StyleSheet.create({ style: styleOf(...choices) }).style,
    (...choices) => choices.join(),
  );
