/** The width that a view was given, and how many characters fit into it at the user's text size. */
import { useState } from 'react';
import { useTextScale } from '../useTextScale';

/** Inter's digits and average letters are a little narrower than this share of the font size. */
const CHARACTER_WIDTH = 0.6;

/** From this text scale on, what is only a help gives up its room. */
export const LARGE_TEXT = 1.5;

/** About how wide the longest of `texts` is at the usual text size. */
export const widestOf = (texts, points) =>
  Math.max(0, ...texts.map((text) => text.length)) * points * CHARACTER_WIDTH;

export function useRoom() {
  const [width, setWidth] = useState(0);
  const textScale = useTextScale();
  return {
    width,
    textScale,
    onLayout: ({ nativeEvent }) => {
      // A tab that is not in front is laid out at no width, and should come back as it was.
      if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
    },
    widthOf: (texts, points) => widestOf(texts, points) * textScale,
  };
}
