/** Where things go on a chart of months. Values are cents; nothing here draws. */
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

const MOST_TICKS = 6;
/** An empty chart still needs an axis, and a tiny one must not tick in fractions of a cent. */
const EMPTY_AXIS_TOP = 100_000;
const SMALLEST_AXIS = 4;
const BAR_CORNER = 3;
const SLIMMEST_BAR = 1.5;

/**
 * An axis from `bottom` to `top` that holds zero and every value, with evenly spaced round `ticks`, lowest first.
 * A small loss gets only the room it needs under the zero line, not a whole step.
 */
export function roundAxis(values, emptyTop = EMPTY_AXIS_TOP) {
  const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
  const reach = low === high ? emptyTop : Math.max(high, low + SMALLEST_AXIS);
  const about = (count) => {
    const [first, second] = scaleLinear([low, reach], [0, 1]).nice(count).ticks(count);
    const step = second - first;
    const isSmallLoss = low < 0 && -low < step / 2;
    const [below, above] = [isSmallLoss ? 0 : Math.floor(low / step), Math.ceil(reach / step)];
    const ticks = Array.from({ length: above - below + 1 }, (_, index) => (below + index) * step);
    return { ticks, bottom: Math.min(low, ticks[0]), top: ticks.at(-1) };
  };
  return [5, 4, 3].map(about).find(({ ticks }) => ticks.length <= MOST_TICKS) ?? about(2);
}

/**
 * Each month has a band of equal width. With `beyond`, one more row lies that many bands after the last month.
 * `inset` keeps dots at the top and bottom whole.
 */
export function layOut({ count, beyond = 0, bottom, top, width, height, inset }) {
  const band = width / (count + beyond);
  const isBeyond = (position) => beyond > 0 && position / band > count - 0.5 + beyond / 2;
  return {
    width,
    height,
    band,
    x: (index) => (index < count ? band * (index + 0.5) : width - inset),
    y: scaleLinear([bottom, top], [height - inset, inset]),
    indexAt: (position) =>
      isBeyond(position) ? count : Math.min(count - 1, Math.max(0, Math.floor(position / band))),
  };
}

/** The months that get a label: as many as fit side by side, counted back from the latest that fits whole. */
export function labelledMonths({ count, band, labelWidth, overhang }) {
  const every = Math.ceil(labelWidth / band);
  const margin = Math.max(0, Math.ceil((labelWidth / 2 - overhang) / band - 0.5));
  const indexes = [];
  for (let index = count - 1 - margin; index >= margin; index -= every) indexes.unshift(index);
  return indexes;
}

/** A bar from the zero line, rounded at its far end. The smallest amount still shows. */
export function barPath({ left, width, zero, end }) {
  const direction = Math.sign(end - zero);
  const length = Math.max(SLIMMEST_BAR, Math.abs(end - zero));
  const corner = Math.min(BAR_CORNER, width / 2, length);
  const [tip, shoulder] = [zero + direction * length, zero + direction * (length - corner)];
  const right = left + width;
  return (
    `M${left},${zero}V${shoulder}Q${left},${tip} ${left + corner},${tip}` +
    `H${right - corner}Q${right},${tip} ${right},${shoulder}V${zero}Z`
  );
}

// A monotone curve never swings past its points, so it can't draw a loss that did not happen.
export const linePath = line().curve(curveMonotoneX);
export const areaPath = (points, base) =>
  area()
    .y0(base)
    .y1(([, y]) => y)
    .curve(curveMonotoneX)(points);
