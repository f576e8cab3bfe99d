/** A figure's course in one small line. It is decoration for screen readers: the chart below gives every value. */
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { palette } from '@/constants/palette';
import { linePath } from './geometry';
import { Dot, Rule, Stroke, Wash } from './marks';
import { useRoom } from './useRoom';

const INSET = 5;

function Drawing({ values, color, width, height }) {
  const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
  const x = scaleLinear([0, values.length - 1], [1, width - INSET]);
  const y = scaleLinear([low, low === high ? 1 : high], [height - INSET, INSET]);
  const points = values.map((value, index) => [x(index), y(value)]);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Wash points={points} base={y(0)} color={color} />
      {low < 0 && <Rule y={y(0)} width={width} color={palette.shadow} />}
      <Stroke d={linePath(points)} series={{ color }} width={2} />
      <Dot point={points.at(-1)} color={color} />
    </Svg>
  );
}

export function Sparkline({ height, style, ...props }) {
  const { width, onLayout } = useRoom();
  return (
    <View aria-hidden style={[{ height }, style]} onLayout={onLayout}>
      {width > 0 && <Drawing width={width} height={height} {...props} />}
    </View>
  );
}
