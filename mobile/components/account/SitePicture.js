/** The building site of the welcome pages. It fills the room that it is given. */
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SITE_SHAPES, SITE_VIEW_BOX } from '@/constants/drawing/site';

const PICTURE = (
  <Svg width="100%" height="100%" viewBox={SITE_VIEW_BOX} style={StyleSheet.absoluteFill}>
    {SITE_SHAPES.map((shape, index) => (
      <Path key={index} {...shape} />
    ))}
  </Svg>
);

export const SitePicture = ({ style }) => (
  <View aria-hidden style={style}>
    {PICTURE}
  </View>
);
