/** Cards in two columns on a tablet, and in one on a phone or with very large text. */
import { Fragment } from 'react';
import { useWindowDimensions } from 'react-native';
import { width } from '@/constants/sizes';
import { Row, Stack } from '../Layout';
import { useTextScale } from '../useTextScale';

/** `cards` is an object of elements in the phone's order; `left` names those of a tablet's left column. */
export function TwoColumns({ cards, left }) {
  const isWide = useWindowDimensions().width >= width.tablet * Math.sqrt(Math.max(1, useTextScale()));
  const column = (isWanted) =>
    Object.keys(cards)
      .filter(isWanted)
      .map((name) => <Fragment key={name}>{cards[name]}</Fragment>);

  if (!isWide) return <Stack gap="lg">{column(() => true)}</Stack>;
  return (
    <Row gap="lg" align="flex-start">
      <Stack gap="lg" grow>
        {column((name) => left.includes(name))}
      </Stack>
      <Stack gap="lg" grow>
        {column((name) => !left.includes(name))}
      </Stack>
    </Row>
  );
}
