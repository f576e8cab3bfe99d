/** The drawing itself: grid, bars and lines. It knows nothing of the marker, so a drag never redraws it. */
import { Fragment } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { isInPeriod } from '#rules';
import { palette } from '@/constants/palette';
import { barPath, linePath } from './geometry';
import { Band, Bars, Dot, Rule, Stroke, Wash } from './marks';
import { SERIES } from './series';

const WIDEST_BAR = 16;
const BARS_SHARE_OF_BAND = 0.72;
const TINT = { opacity: 0.14, edge: 4 };
const BAR_GAP = 1.5;
const NARROWEST_DOTTED_BAND = 10;

function MonthBars({ rows, figures, frame: { x, y, band } }) {
  const pitch = Math.min(WIDEST_BAR, (band * BARS_SHARE_OF_BAND) / figures.length);
  return figures.map((figure, place) => {
    const offset = pitch * (place - figures.length / 2) + BAR_GAP / 2;
    const outline = (row, index) =>
      barPath({ left: x(index) + offset, width: pitch - BAR_GAP, zero: y(0), end: y(row[figure]) });
    return [false, true].map((unfinished) => {
      const isDrawn = (row) => row[figure] !== 0 && row.isRunning === unfinished;
      const d = rows.map((row, index) => (isDrawn(row) ? outline(row, index) : '')).join('');
      return d ? (
        <Bars key={figure + unfinished} d={d} unfinished={unfinished} series={SERIES[figure]} />
      ) : null;
    });
  });
}

function MonthLine({ rows, figure, opening, frame: { x, y, band, width } }) {
  const series = SERIES[figure];
  if (series.isLevel)
    return <Stroke series={series} width={series.dashes ? 2 : 1} d={`M1,${y(rows[0][figure])}H${width}`} />;

  const points = rows.map((row, index) => [x(index), y(row[figure])]);
  const fromEdge = opening ? [[1, y(opening[figure])], ...points] : points;
  const hasDot = (index) => index === rows.length - 1 || (series.dotted && band >= NARROWEST_DOTTED_BAND);
  return (
    <>
      {figure === 'productionValue' && <Wash points={fromEdge} base={y(0)} color={series.color} />}
      <Stroke series={series} d={linePath(fromEdge)} />
      {rows.map((row, index) => (
        <Fragment key={row.month}>
          {hasDot(index) && <Dot point={points[index]} color={series.color} hollow={row.isRunning} />}
        </Fragment>
      ))}
    </>
  );
}

/** The expenses from the last month on to their likely end, in a band that widens to the range. */
function Ahead({ rows, ending, frame: { x, y } }) {
  const { color } = SERIES.expenses;
  const from = [x(rows.length - 1), y(rows.at(-1).expenses)];
  const endAt = (figure) => [x(rows.length), y(ending[figure])];
  return (
    <>
      <Band d={`M${from}L${endAt('high')}L${endAt('low')}Z`} color={color} />
      <Stroke series={{ color, dashes: '2 5' }} width={2} d={`M${from}L${endAt('expenses')}`} />
      <Dot point={endAt('expenses')} color={color} hollow />
    </>
  );
}

function Tint({ rows, period, frame: { x, band, height } }) {
  const indexes = rows.flatMap(({ month }, index) => (isInPeriod(period, month) ? [index] : []));
  if (indexes.length === 0) return null;
  const span = { x: x(indexes[0]) - band / 2, width: band * indexes.length };
  return (
    <>
      <Rect {...span} height={height} fill={palette.yellow} fillOpacity={TINT.opacity} />
      <Rect {...span} height={TINT.edge} fill={palette.yellow} />
    </>
  );
}

export function Plot({ rows, bars, lines, opening, ending, period, ticks, frame }) {
  const { width, height, y } = frame;
  return (
    <Svg width={width} height={height} aria-hidden>
      {period && <Tint rows={rows} period={period} frame={frame} />}
      {ticks.map((tick) => (
        <Rule key={tick} y={y(tick)} width={width} color={palette.hairline} />
      ))}
      <MonthBars rows={rows} frame={frame} figures={bars} />
      <Rule y={y(0)} width={width} color={palette.secondary} />
      {ending && <Ahead rows={rows} ending={ending} frame={frame} />}
      {lines.map((figure) => (
        <MonthLine key={figure} rows={rows} figure={figure} opening={opening} frame={frame} />
      ))}
    </Svg>
  );
}
