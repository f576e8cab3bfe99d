/** A chart of amounts by month. */
import { Chart } from './Chart';
import { useMonthRows } from './useMonthRows';

/** Each of `months` is `{ month, [figure]: cents }`. Other props are the Chart's. */
export function MonthChart({ months, runningMonth, ...props }) {
  const { figures, opening } = props;
  return (
    <Chart rows={useMonthRows({ months, figures, runningMonth, cumulative: Boolean(opening) })} {...props} />
  );
}
