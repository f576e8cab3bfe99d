/** The shapes that charts and their legends share. */
import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { palette } from '@/constants/palette';
import { areaPath } from './geometry';

const LINE_WIDTH = 2.5;
const BAND_OPACITY = 0.22;
const HATCH = 5;
const SWATCH = { width: 16, height: 12 };
const UNFINISHED = { fillOpacity: 0.35, strokeWidth: 1, strokeDasharray: '2 2' };

const usePaintId = () => `paint${useId().replace(/\W/g, '')}`;

/** Bars as one path. Those of a month that is not over are pale, with a broken outline. */
export function Bars({ d, series: { color, hatched }, unfinished }) {
  const id = usePaintId();
  return (
    <G>
      <Path d={d} fill={color} {...(unfinished && { ...UNFINISHED, stroke: color })} />
      {hatched && (
        <>
          <Defs>
            <Pattern id={id} width={HATCH} height={HATCH} patternUnits="userSpaceOnUse">
              <Path d="M-1,1L1,-1M0,5L5,0M4,6L6,4" stroke={palette.page} strokeOpacity={0.5} />
            </Pattern>
          </Defs>
          <Path d={d} fill={`url(#${id})`} />
        </>
      )}
    </G>
  );
}

export function Stroke({ d, series: { color, dashes }, width = LINE_WIDTH }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The fill between a line and its `base`, fading towards the base. */
export function Wash({ points, base, color }) {
  const id = usePaintId();
  const endsBelow = points.at(-1)[1] > base;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} x2={0} y1={endsBelow ? 1 : 0} y2={endsBelow ? 0 : 1}>
          <Stop offset="0" stopColor={color} stopOpacity={0.22} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath(points, base)} fill={`url(#${id})`} />
    </>
  );
}

export const Band = ({ d, color }) => <Path d={d} fill={color} fillOpacity={BAND_OPACITY} />;

export function Dot({ point: [cx, cy], color, hollow }) {
  const paint = hollow ? { fill: palette.page, stroke: color } : { fill: color, stroke: palette.page };
  return <Circle cx={cx} cy={cy} r={3.5} strokeWidth={1.5} {...paint} />;
}

/** A series as the legend shows it: a piece of its bar, or of its line. */
export function Swatch({ series, asBar }) {
  const { width, height } = SWATCH;
  if (series.bandColor) {
    return (
      <Svg {...SWATCH} aria-hidden style={{ flexShrink: 0 }}>
        <Band d={`M0,${height / 2}L${width},0V${height}Z`} color={series.bandColor} />
      </Svg>
    );
  }
  return (
    <Svg {...SWATCH} aria-hidden style={{ flexShrink: 0 }}>
      {asBar ? (
        <Bars series={series} d={`M4,0h8q2,0 2,2v8q0,2 -2,2h-8q-2,0 -2,-2v-8q0,-2 2,-2Z`} />
      ) : (
        <Stroke
          series={{ ...series, dashes: series.hatched ? '4 5' : series.dashes }}
          d={`M1.5,${height / 2}H${width - 1.5}`}
        />
      )}
      {series.dotted && <Dot point={[width / 2, height / 2]} color={series.color} />}
    </Svg>
  );
}

export const Rule = ({ y, width, color }) => (
  <Rect x={0} y={Math.round(y) - 0.5} width={width} height={1} fill={color} />
);
