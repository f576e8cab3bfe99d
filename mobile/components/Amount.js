/** An exact amount in tabular figures. `value` is a decimal string or cents; `profit` makes a loss red. */
import { tabularFigures } from '@/constants/type';
import { centsOf, useFormat } from '@/context/format';
import { FitText } from './FitText';

export function Amount({ value, variant = 'strong', profit, signed, tone, ...props }) {
  const format = useFormat();
  const isLoss = profit && centsOf(value) < 0;
  return (
    <FitText variant={variant} tone={isLoss ? 'red' : tone} style={tabularFigures} {...props}>
      {format.amount(value, { signed })}
    </FitText>
  );
}
