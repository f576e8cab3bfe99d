/** An exact amount in tabular figures: a decimal `value` as records hold it, or `cents`. `profit` makes a loss red. */
import { tabularFigures } from '@/constants/type';
import { centsOf, useFormat } from '@/context/format';
import { FitText } from './FitText';

export function Amount({
  value,
  cents = centsOf(value),
  variant = 'strong',
  profit,
  signed,
  tone,
  ...props
}) {
  const format = useFormat();
  return (
    <FitText variant={variant} tone={profit && cents < 0 ? 'red' : tone} style={tabularFigures} {...props}>
      {format.cents(cents, { signed })}
    </FitText>
  );
}
