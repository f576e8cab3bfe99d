/** Turns taps, sideways drags, the mouse and the arrow keys into months. An upright drag is left to the page. */
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/sizes';

const DRAG_FROM = 6;
const STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity };

export function Scrubber({ controls, ...spoken }) {
  const press = useRef(null);

  function onPointerDown({ nativeEvent: { offsetX, button } }) {
    press.current = button === 0 ? { startX: offsetX, isDrag: false } : null;
  }
  function onPointerMove({ nativeEvent: { offsetX, pointerType } }) {
    if (press.current && Math.abs(offsetX - press.current.startX) > DRAG_FROM) press.current.isDrag = true;
    if (pointerType === 'mouse' || press.current?.isDrag) controls.pointAt(offsetX);
  }
  // A click, not the pointer's release: a sheet opened on release would catch the click that follows, and close.
  function onClick({ nativeEvent: { offsetX } }) {
    if (!press.current?.isDrag) controls.tapAt(offsetX);
    press.current = null;
  }
  function onKeyDown(event) {
    if (event.key in STEPS) controls.step(STEPS[event.key]);
    else if (event.key === 'Enter') controls.open();
    else return;
    event.preventDefault();
  }

  return (
    <View
      role="slider"
      tabIndex={0}
      style={[StyleSheet.absoluteFill, styles.surface]}
      onPointerDown={onPointerDown}
      onPointerMove={onPointerMove}
      onClick={onClick}
      onKeyDown={onKeyDown}
      {...spoken}
    />
  );
}

const styles = StyleSheet.create({
  surface: { touchAction: 'pan-y', cursor: 'pointer', userSelect: 'none', borderRadius: radius.small },
});
