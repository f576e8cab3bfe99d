/** Shares of a total as a ring, beside a list that gives each one's name, amount and share in the ring's order. */
import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { percentOf, sumOf } from '#rules';
import { Amount } from '@/components/Amount';
import { NameAndFigure } from '@/components/charts/LineRow';
import { FitText } from '@/components/FitText';
import { Row, Stack } from '@/components/Layout';
import { useTextScale } from '@/components/useTextScale';
import { palette } from '@/constants/palette';
import { radius, space } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const SIZE = 148;
const THICKNESS = 20;
const LIST_WIDTH = 260;
const OUTER = SIZE / 2;

const cut = pie()
  .value((slice) => slice.amount)
  .sort(null)
  .padAngle(0.03);
const outline = arc()
  .innerRadius(OUTER - THICKNESS)
  .outerRadius(OUTER)
  .cornerRadius(4);

function Ring({ slices, total, caption }) {
  const format = useFormat();
  return (
    <View aria-hidden style={styles.ring}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-OUTER} ${-OUTER} ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {slices.length === 0 && (
          <Circle r={OUTER - THICKNESS / 2} fill="none" stroke={palette.hairline} strokeWidth={THICKNESS} />
        )}
        {cut(slices).map((piece) => (
          <Path key={piece.data.id} d={outline(piece)} fill={piece.data.color} />
        ))}
      </Svg>
      <FitText variant="subfigure" align="center">
        {format.compactAmount(total, { currency: format.currency })}
      </FitText>
      <FitText variant="caption" tone="secondary" align="center">
        {caption}
      </FitText>
    </View>
  );
}

/** `slices` are `{ id, name, amount, color }`. One that refunds have made negative is listed, but has no slice or share. */
export function Donut({ slices, caption }) {
  const format = useFormat();
  const listWidth = LIST_WIDTH * useTextScale();
  const drawn = slices.filter(({ amount }) => amount > 0);
  const whole = sumOf(drawn, ({ amount }) => amount);
  const withShare = ({ name, amount }) =>
    amount > 0 ? `${name} · ${format.percent(percentOf(amount, whole), { maxDecimals: 0 })}` : name;
  return (
    <Row wrap gap="lg" style={styles.room}>
      <Ring slices={drawn} total={sumOf(slices, ({ amount }) => amount)} caption={caption} />
      <Stack style={[styles.list, { flexBasis: listWidth }]}>
        {slices.map((slice) => (
          <Row key={slice.id} accessible>
            <View style={[styles.key, { backgroundColor: slice.color }]} />
            <Stack grow>
              <NameAndFigure name={withShare(slice)}>
                <Amount cents={slice.amount} variant="label" align="right" />
              </NameAndFigure>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  room: { justifyContent: 'center', paddingVertical: space.sm },
  ring: { width: SIZE, height: SIZE, justifyContent: 'center', paddingHorizontal: THICKNESS + space.sm },
  list: { flexGrow: 1, flexShrink: 1 },
  key: { width: space.md, height: space.md, borderRadius: radius.pill },
});
