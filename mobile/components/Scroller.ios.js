/** A form's scroll view. When the keyboard takes room from it, it brings the field being typed in back into view. */
import { useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';
import { space } from '@/constants/sizes';

const ROOM_FOR_HINT = space.xxl;

export function Scroller({ ref, ...props }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const shown = useRef({ top: 0, height: Infinity });
  useImperativeHandle(ref, () => scroller.current);

  function reveal(_left, top, _width, height) {
    const y = top + height + ROOM_FOR_HINT - shown.current.height;
    if (y > shown.current.top) scroller.current.scrollTo({ y });
  }

  // Measuring fails, and so nothing moves, when the field is in another scroll view.
  const follow = () =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => {});

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content}
      onContentSizeChange={follow}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        follow();
      }}
    />
  );
}
