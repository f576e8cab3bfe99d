/** The three figures as chart series. Each has its own shape as well as its own colour. */
import { chartColors, palette } from '@/constants/palette';

const [blue, coral, purple] = chartColors;

export const SERIES = {
  productionValue: { labelKey: 'terms.productionValue', color: blue },
  expenses: { labelKey: 'terms.expenses', color: coral, hatched: true, dashes: '7 5' },
  netProfit: { labelKey: 'terms.netProfit', color: purple, dotted: true },
  budget: { labelKey: 'terms.budget', color: palette.secondary, dashes: '0.1 5' },
};

export const FIGURES = ['productionValue', 'expenses', 'netProfit'];
