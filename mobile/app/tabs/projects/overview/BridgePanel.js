/** From the tendered profit to the likely one. Each step's bar starts where the one above it ended. */
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { percentOf, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { SERIES } from '@/components/charts/series';
import { useRoom } from '@/components/charts/useRoom';
import { Panel } from '@/components/figures/Panel';
import { palette } from '@/constants/palette';
import { BAR_HEIGHT } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const OVERHANG = 3;
const SLIMMEST_BAR = 2;
const CORNER = 2;
const HEIGHT = BAR_HEIGHT + 2 * OVERHANG;

function Span({ from, to, color, x, width }) {
  const length = Math.max(SLIMMEST_BAR, Math.abs(x(to) - x(from)));
  return (
    <Svg width={width} height={HEIGHT} aria-hidden style={StyleSheet.absoluteFill}>
      <Rect x={0} y={OVERHANG} width={width} height={BAR_HEIGHT} rx={CORNER} fill={palette.fieldFill} />
      <Rect
        x={x(Math.min(from, to))}
        y={OVERHANG}
        width={length}
        height={BAR_HEIGHT}
        rx={CORNER}
        fill={color}
      />
      <Rect x={x(0)} y={0} width={1} height={HEIGHT} fill={palette.secondary} />
    </Svg>
  );
}

/** `{ name, from, to, isTotal }` for the two ends and each step between them. */
function useSpans({ outlook, originalContractValue }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = (name, to, marginPct) => ({
    name: marginPct === null ? name : `${name} · ${format.percent(marginPct)}`,
    from: 0,
    to,
    isTotal: true,
  });
  const tendered = toCents(outlook.bridge.tenderedProfit);
  const spans = [total(t('bridge.tendered'), tendered, percentOf(tendered, toCents(originalContractValue)))];
  for (const { step, stageName, amount } of outlook.bridge.steps) {
    const from = spans.at(-1).to;
    spans.push({ name: stageName ?? t(`bridge.steps.${step}`), from, to: from + toCents(amount) });
  }
  const last = outlook.isResult ? t('outlook.result') : t('outlook.profit');
  return [...spans, total(last, toCents(outlook.profit), outlook.marginPct)];
}

function Bridge({ overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, onLayout } = useRoom();
  const spans = useSpans(overview);
  const reached = [0, ...spans.map(({ to }) => to)];
  const x = scaleLinear([Math.min(...reached), Math.max(1, ...reached)], [0, width - SLIMMEST_BAR]);
  return (
    <View testID="bridge" onLayout={onLayout}>
      {spans.map(({ name, from, to, isTotal }, index) => {
        const amount = format.cents(to - from, { signed: !isTotal });
        const said = isTotal ? amount : t('bridge.leaves', { amount, profit: format.cents(to) });
        const stepColor = to < from ? palette.red : palette.green;
        return (
          <View key={index} accessible role="img" tabIndex={0} aria-label={`${name}: ${said}`}>
            <LineRow isFirst isTight>
              <NameAndFigure name={name} variant={isTotal ? 'label' : 'small'}>
                <Amount cents={to - from} variant="label" align="right" signed={!isTotal} profit />
              </NameAndFigure>
              <View style={styles.span}>
                {width > 0 && (
                  <Span
                    from={from}
                    to={to}
                    x={x}
                    width={width}
                    color={isTotal ? SERIES.netProfit.color : stepColor}
                  />
                )}
              </View>
            </LineRow>
          </View>
        );
      })}
    </View>
  );
}

/** It takes no room while nothing has moved the profit. */
export function BridgePanel({ overview }) {
  const { t } = useTranslation();
  if (!overview.outlook?.bridge?.steps.length) return null;
  return (
    <Panel title={t('bridge.title')}>
      <Bridge overview={overview} />
    </Panel>
  );
}

const styles = StyleSheet.create({ span: { height: HEIGHT } });
