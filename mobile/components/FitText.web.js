/** One line of text that shrinks to its room and is never cut. Browsers have no adjustsFontSizeToFit. */
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

// Scaling leaves the layout alone, so a fit never sets off another.
const observer = new ResizeObserver((entries) => {
  const rooms = entries.map(({ target }) => target.closest('[data-fit]'));
  const scales = rooms.map((room) => room.clientWidth / room.firstChild.offsetWidth);
  rooms.forEach((room, index) => {
    room.firstChild.style.transform = scales[index] < 1 ? `scale(${scales[index]})` : '';
  });
});

const JUSTIFY = { left: 'flex-start', center: 'center', right: 'flex-end' };
const MARK = { fit: '' };

export function FitText({ align = 'left', style, ...props }) {
  const room = useRef(null);

  useEffect(() => {
    const boxes = [room.current, room.current.firstChild];
    boxes.forEach((box) => observer.observe(box));
    return () => boxes.forEach((box) => observer.unobserve(box));
  }, []);

  return (
    <View ref={room} dataSet={MARK} style={[styles.room, { justifyContent: JUSTIFY[align] }]}>
      <Text style={[style, styles.line, { transformOrigin: `${align} center` }]} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
  line: { flexShrink: 0, whiteSpace: 'nowrap' },
});
