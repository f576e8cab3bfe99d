/** The pastel card, and the rows that cards and sheets are filled with. */
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, pastels } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { Icon } from './Icon';
import { Row, Stack, useIsTextLarge } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** True inside a list, where the cards of one row stretch to the tallest. */
export const FillsCell = createContext(false);

/** `fill` names a pastel; `white` draws an outline. With `onPress` the whole card is a button. */
export function Card({ fill = 'grey', style, ...props }) {
  const Box = props.onPress ? Touchable : View;
  const look = [
    styles.card,
    { backgroundColor: pastels[fill] },
    fill === 'white' && styles.outlined,
    use(FillsCell) && styles.filling,
    style,
  ];
  return <Box style={look} {...props} />;
}

/** A list's card: title left, figure right, and any `children` below. */
export function RecordCard({ title, detail, leading, figure, children, ...props }) {
  // An icon, such as an arrow or a tick, has room beside any text.
  const isFigureBelow = useIsTextLarge() && figure && figure.type !== Icon;
  return (
    <Card {...props}>
      <Row gap="md">
        {leading}
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          {Boolean(detail) && (
            <Text variant="small" tone="secondary">
              {detail}
            </Text>
          )}
        </Stack>
        {figure && !isFigureBelow && <View style={styles.figure}>{figure}</View>}
      </Row>
      {isFigureBelow && <View style={styles.figureBelow}>{figure}</View>}
      {children}
    </Card>
  );
}

/** A label with its value, given as text or as an element such as Amount. */
export function Fact({ label, children }) {
  return (
    <Row spread wrap style={styles.fact}>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <Text variant="strong" align="right" style={tabularFigures}>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </Row>
  );
}

/** A heading, with an optional control beside it, over its content. */
export function Section({ title, action, children }) {
  return (
    <Stack>
      <Row spread wrap>
        <Text variant="heading">{title}</Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.sm, minHeight: target.normal },
  filling: { flexGrow: 1 },
  outlined: { borderWidth: 1, borderColor: palette.hairline },
  figure: { maxWidth: '50%', alignItems: 'flex-end', gap: space.xs },
  figureBelow: { alignItems: 'flex-end', gap: space.xs },
  fact: { rowGap: 0 },
  // It keeps to the right also where a long label sends it to the next line.
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
