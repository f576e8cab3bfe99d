/**
 * Importing this cuts Node's Intl down to what Hermes offers on both phones. It also works as a Jest setup file.
 * What Hermes would ignore throws here, so that a use of it cannot go unnoticed.
 */
const { DateTimeFormat, NumberFormat } = Intl;

const MISSING = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const MISSING_METHODS = ['formatToParts', 'formatRange', 'formatRangeToParts'];
const MISSING_OPTIONS = [
  'notation',
  'compactDisplay',
  'signDisplay',
  'currencySign',
  'unit',
  'roundingMode',
  'roundingIncrement',
  'trailingZeroDisplay',
];

function refuse(feature) {
  throw new RangeError(`A phone's Intl has no ${feature}`);
}

for (const name of MISSING) delete Intl[name];
for (const method of MISSING_METHODS) {
  delete NumberFormat.prototype[method];
  delete DateTimeFormat.prototype[method];
}

Intl.NumberFormat = class extends NumberFormat {
  constructor(locale, options = {}) {
    MISSING_OPTIONS.filter((option) => option in options).forEach(refuse);
    if (options.currencyDisplay === 'narrowSymbol') refuse('narrowSymbol');
    if (typeof options.useGrouping === 'string') refuse('grouping strategy');
    super(locale, options);
  }

  // Hermes turns its argument into a double first, so neither a BigInt nor a decimal string stays exact.
  get format() {
    const format = super.format;
    return (value) => (typeof value === 'number' ? format(value) : refuse(`format(${typeof value})`));
  }
};
