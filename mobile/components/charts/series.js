/**
 * The figures as chart series. Each has its own shape as well as its own colour. One that `isLevel` is the same in
 * every month, one that `isNote` is only read out under the chart, and one that `isPercent` is in hundredths.
 */
import { chartColors, palette } from '@/constants/palette';

const [blue, coral, purple] = chartColors;

export const SERIES = {
  productionValue: { labelKey: 'terms.productionValue', color: blue },
  expenses: { labelKey: 'terms.expenses', color: coral, hatched: true, dashes: '7 5' },
  netProfit: { labelKey: 'terms.netProfit', color: purple, dotted: true },
  budget: { labelKey: 'terms.budget', color: palette.secondary, dashes: '0.1 5', isLevel: true },
  contractValue: { labelKey: 'terms.contractValue', color: palette.forest, isLevel: true },
  low: { labelKey: 'charts.series.low', bandColor: coral, isNote: true },
  high: { labelKey: 'charts.series.high', bandColor: coral, isNote: true },
  margin: { labelKey: 'charts.series.margin', color: purple, dotted: true, isPercent: true },
  likelyProfit: { labelKey: 'charts.series.likelyProfit', isNote: true },
};

export const FIGURES = ['productionValue', 'expenses', 'netProfit'];
