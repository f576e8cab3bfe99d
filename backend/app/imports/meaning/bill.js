/**
 * Tells a bill's items from its headings, totals, summaries and tax. A line's `is` becomes 'item' or the reason for
 * leaving it out. One that could be either gets a `doubt`, which the sheet's own total settles, or else the user.
 */
import { sumOf } from '#rules';

import { isUnder } from './billLines.js';
import { heldAbout, isAbout } from './figures.js';
import {
  MARK_UP,
  NAMES_CHAPTER,
  OF_WHICH,
  OPTIONAL,
  PAYMENT_TERMS,
  SUMMARY,
  withoutPlainWords,
} from './labels.js';
import { markOutline } from './outline.js';

const nameKeyOf = (words) =>
  withoutPlainWords(words.replace(NAMES_CHAPTER, '').replace(/^\d+ /, '')) || words;
const counts = (line) => line.is === 'item' && (line.doubt?.counts ?? true);

function byItself(line) {
  const { label, isMeasured, product } = line;
  const isLabelled = label && label.kind !== 'maybeTotal' && !(product && label.kind !== 'tax');
  if (line.hasOnlyMeasures) line.cents ??= line.loneRate;
  if (isLabelled) return { tax: 'tax', carried: 'carried', total: 'subtotal' }[label.kind];
  if (OF_WHICH.test(line.words)) return 'breakdown';
  if (line.isUnreadable) return 'unreadable_amount';

  const missing = line.hasTextForAmount ? undefined : (product ?? line.loneRate);
  if (line.cents === undefined && missing) {
    Object.assign(line, { cents: missing, doubt: { code: 'amount_missing', counts: false } });
  } else if (line.cents < 0 && product > 0) {
    // A German bill puts the amount of an item that may not be ordered in brackets.
    Object.assign(line, { cents: product, doubt: { code: 'optional', counts: false } });
  } else if (line.cents && OPTIONAL.test(line.words)) {
    line.doubt = { code: 'optional', counts: true };
  }
  const hasOtherFigures = Object.values(line.sides).some(({ units }) => units);
  line.lacksAmount = line.cents === undefined && (hasOtherFigures || line.hasTextForAmount);
  if (hasOtherFigures && line.hasTextForAmount) return 'unreadable_amount';
  if (hasOtherFigures) line.cents ??= 0;
  if (line.cents === undefined)
    return line.name && !isMeasured && !line.hasTextForAmount ? 'heading' : 'no_amount';
  return line.cents === 0 && (isMeasured || !line.name) ? 'no_amount' : 'item';
}

/** A summary names the chapters again, before them or after. Gives the lines that do, each with its chapter's heading. */
function findRepeats(lines) {
  const headings = new Map();
  let opened = [];
  for (const line of lines) {
    if (line.is === 'heading') opened.push(line);
    if (line.is !== 'item' || line.cents === 0) continue;
    for (const heading of opened)
      if (!headings.has(nameKeyOf(heading.words)))
        headings.set(nameKeyOf(heading.words), { heading, first: line });
    opened = [];
  }
  const repeats = new Map();
  for (const line of lines) {
    const named =
      line.name && headings.get(line.label ? nameKeyOf(line.label.of ?? '') : nameKeyOf(line.words));
    if (
      line.is === 'item' &&
      !line.isMeasured &&
      named &&
      named.first !== line &&
      !isUnder(line, named.heading)
    )
      repeats.set(line, named.heading);
  }
  return repeats;
}

/** Walks down the bill with the running sum of its items, against which each possible total is held. */
class Walk {
  sum = 0;
  items = [];
  /** By each running sum, how many items it took. */
  sums = new Map([[0, 0]]);
  totals = [];
  statedSums = new Map();
  sinceHeading = 0;
  sinceTotal = 0;
  /** 'summary', 'total' or 'tax', once the items seem to have ended. */
  after = undefined;

  /** How many of the last items add up to this line's amount. */
  covered({ cents }) {
    if (isAbout(this.sum, cents)) return this.items.length;
    return this.items.length - (heldAbout(this.sums, this.sum - cents) ?? this.items.length);
  }

  count(line) {
    if (line.isMeasured && !line.doubt) this.after = undefined;
    if (!counts(line)) return;
    this.sums.set((this.sum += line.cents), this.items.push(line));
    this.sinceHeading += 1;
    this.sinceTotal += 1;
  }

  heading(line) {
    line.sumBefore = this.sum;
    this.sinceHeading = 0;
    if (SUMMARY.test(line.words)) line.is = 'summary';
    if (line.is === 'summary') this.after = 'summary';
    else if (this.after !== 'summary') this.after = undefined;
  }

  total(line) {
    const { of = '', isNet, isGross, isSubtotal } = line.label ?? {};
    const covered = this.covered(line);
    const isOfAll = covered === this.items.length && covered > 0;
    line.is = isGross || (this.after === 'tax' && !isNet) ? 'tax' : 'subtotal';
    if (line.cents === undefined) return;
    if (
      line.is === 'subtotal' &&
      of &&
      covered === 0 &&
      this.sinceTotal === 0 &&
      !this.isKnownSum(line) &&
      line.cents !== 0 &&
      !this.after
    ) {
      // A chapter that has nothing but its total.
      Object.assign(line, { is: 'item', doubt: { code: 'maybe_total', counts: true } });
      this.count(line);
      this.sinceTotal = 0;
      return;
    }
    const isPartial = !isOfAll && (Boolean(of) || covered > 0);
    this.note({ line, covered, isPartial, isWrong: isPartial && covered === 0 && this.sinceTotal > 0 });
    if (isOfAll && !of && !this.after && (!isSubtotal || this.totals.length > 1)) this.after = 'total';
    this.sinceTotal = 0;
  }

  isKnownSum = ({ cents }) => heldAbout(this.statedSums, cents) !== undefined;

  note(total) {
    this.totals.push(total);
    this.statedSums.set(total.line.cents, total);
  }

  /** A measured line that is called a total repeats the item above it, or is the only place where that item is priced. */
  repeatsItems(line) {
    const covered = this.covered(line);
    return (
      covered > 0 && (line.quantity === 1 || (covered === 1 && line.quantity === this.items.at(-1).quantity))
    );
  }

  doubtOf(line, { isLast, hasDetail }) {
    const covered = this.covered(line);
    if (this.after === 'tax') return { code: 'after_total', counts: false };
    if (line.isMeasured && line.product !== undefined) return undefined;
    if (PAYMENT_TERMS.test(line.words) && this.items.at(-1)?.isMeasured)
      return { code: 'maybe_total', counts: false };
    if (
      (MARK_UP.test(line.words) &&
        this.totals.length > 0 &&
        (this.sinceTotal === 0 || this.items.at(-1).doubt) &&
        this.sinceHeading > 0) ||
      (this.after && MARK_UP.test(line.words) && hasDetail)
    )
      return { code: 'mark_up', counts: true, mustAsk: true };
    if (line.isMeasured) return undefined;
    if (this.after === 'total' || (this.after === 'summary' && hasDetail))
      return { code: 'after_total', counts: true };
    if (!line.name || line.label) return { code: 'maybe_total', counts: true };
    const endsList = covered === this.items.length && (isLast || this.items[0]?.isMeasured);
    const endsChapter = covered === this.sinceHeading && this.items.at(-1)?.isMeasured;
    return covered > 1 && (endsList || endsChapter) ? { code: 'maybe_total', counts: false } : undefined;
  }

  item(line, context) {
    const isCalledTotal = line.product
      ? line.label && (line.label.kind === 'total' || this.covered(line) > 1) && this.repeatsItems(line)
      : (line.label || !(line.name || line.isMeasured)) && this.covered(line) > 0;
    if (isCalledTotal) return this.total(line);
    if (this.after === 'summary' && !line.isMeasured && this.isKnownSum(line))
      return Object.assign(line, { is: 'summary' });
    line.doubt = this.doubtOf(line, context) ?? line.doubt;
    return this.count(line);
  }
}

function walkDown(lines) {
  const repeats = findRepeats(lines);
  const walk = new Walk();
  const last = lines.findLast((line) => line.is === 'item');
  const summaryAt = lines.findIndex((line) => line.is === 'heading' && SUMMARY.test(line.words));
  const hasDetail = lines.some((line, at) => line.is === 'item' && (line.isMeasured || at < summaryAt));

  for (const line of lines) {
    if (line.is === 'heading') walk.heading(line);
    else if (line.is === 'tax') walk.after = 'tax';
    else if (line.is === 'subtotal') walk.total(line);
    else if (line.is === 'carried' && line.cents !== undefined) walk.note({ line, isPartial: true });
    else if (line.is === 'item' && !repeats.has(line)) walk.item(line, { isLast: line === last, hasDetail });
  }
  for (const [line, heading] of repeats) {
    const fits = heldAbout(walk.sums, heading.sumBefore + line.cents) !== undefined;
    if (fits || line.label) line.is = line.label ? 'subtotal' : 'summary';
    else line.doubt = { code: 'maybe_total', counts: false };
    if (!fits && line.label) walk.totals.push({ line, isPartial: true, isWrong: true });
  }
  return walk.totals;
}

function settleDoubts(items, stated, reading) {
  const doubtful = items.filter((line) => line.doubt);
  const sure = sumOf(items, (line) => (line.doubt ? 0 : line.cents));
  const mustAsk = ({ doubt, line }) =>
    doubt.mustAsk || (line > stated?.line && doubt.counts && doubt.code === 'after_total');
  const ways = [(line) => line.doubt.counts, () => true, () => false].flatMap((way) => [
    way,
    (line) => !mustAsk(line) && way(line),
  ]);
  const fitting =
    stated &&
    ways.find((way) => isAbout(sure + sumOf(doubtful.filter(way), ({ cents }) => cents), stated.cents));

  for (const line of doubtful) {
    const settled = fitting && !mustAsk(line) && (fitting(line) ? 'count' : 'skip');
    const answer = settled || reading.askAbout(line, line.doubt.code, ['count', 'skip'], line.cents);
    if (answer ? answer === 'count' : line.doubt.counts) continue;
    line.is = line.doubt.code !== 'maybe_total' ? line.doubt.code : 'subtotal';
    if (line.is === 'subtotal' && line.isOverMeasures !== undefined && line.name && !line.label)
      line.headsLines = !line.doubt.headsNothing;
  }
}

/** Settles what each line `is`, and gives the total that the sheet states for itself, in cents, or null. */
export function sortOutBill(lines, reading) {
  for (const line of lines) line.is = byItself(line);
  markOutline(lines, reading);
  const totals = walkDown(lines);

  const items = () => lines.filter((line) => line.is === 'item');
  const lastMeasured = items().findLast((line) => line.isMeasured)?.line ?? 0;
  const firstItem = items()[0]?.line;
  const lastSure = items().findLast((line) => !line.doubt)?.line ?? 0;
  const isGrand = ({ line, isPartial }) =>
    line.is === 'subtotal' && !isPartial && (line.line > lastMeasured || line.line < firstItem);
  const grand = totals
    .filter(isGrand)
    .map(({ line }) => line)
    .filter((line) => !line.label?.isSubtotal || line.line > lastSure);
  settleDoubts(items(), grand.at(-1), reading);

  const wrong = totals.find(({ isWrong }) => isWrong);
  if (wrong) reading.warn('subtotal_differs', wrong.line);
  const sum = sumOf(items(), ({ cents }) => cents);
  const leftOutMarkUps = lines.some((line) => line.is === 'mark_up');
  return ((leftOutMarkUps && grand.find(({ cents }) => isAbout(cents, sum))) || grand.at(-1))?.cents ?? null;
}
