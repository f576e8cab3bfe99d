/** Turns taps, sideways drags and a screen reader's swipes into months. An upright drag is left to the page. */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SIDEWAYS = [-6, 6];
const UPRIGHT = [-12, 12];
const STEPS = { increment: 1, decrement: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

export function Scrubber({ controls, ...spoken }) {
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('chart-drag')
      .runOnJS(true)
      .activeOffsetX(SIDEWAYS)
      .failOffsetY(UPRIGHT)
      .onUpdate(({ x }) => controls.pointAt(x));
    const tap = Gesture.Tap()
      .withTestId('chart-tap')
      .maxDistance(UPRIGHT[1])
      .runOnJS(true)
      .onStart(({ x }) => controls.tapAt(x));
    return Gesture.Race(drag, tap);
  }, [controls]);

  const act = ({ nativeEvent: { actionName } }) =>
    actionName in STEPS ? controls.step(STEPS[actionName]) : controls.open();

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={act}
        collapsable={false}
        style={StyleSheet.absoluteFill}
        {...spoken}
      />
    </GestureDetector>
  );
}
