/** Finds the priced lines that only sum up the lines below them, and those that only split up the line above. */
import { sumOf } from '#rules';

import { isUnder } from './billLines.js';
import { heldAbout, isAbout } from './figures.js';
import { IS_COMPONENT } from './labels.js';

const MOST_COMPONENTS = 12;
/** Sums are asked about only in a list in which fewer than this many would fit by chance. */
const CHANCE_FITS = 0.2;

/** Under an item, a Romanian bill lists its material, labour, plant and transport. */
function markComponents(items) {
  items.forEach((item, index) => {
    if (item.is !== 'item' || !item.isMeasured || IS_COMPONENT.test(item.words)) return;
    const following = items.slice(index + 1, index + 1 + MOST_COMPONENTS);
    const end = following.findIndex((line) => !IS_COMPONENT.test(line.words));
    const components = end < 0 ? following : following.slice(0, end);
    if (
      components.length > 0 &&
      isAbout(
        sumOf(components, ({ cents }) => cents),
        item.cents,
      )
    )
      for (const line of components) line.is = 'breakdown';
  });
}

/** How far the way that a line is written sets it above the `next`. */
function standing(line, next) {
  if (
    line.chapterWord &&
    (line.chapterWord !== next.chapterWord || next.is === 'heading') &&
    next.isOverMeasures
  )
    return 'sure';
  if (line.isMeasured && (line.quantity !== 1 || !line.isInCapitals || next.isInCapitals)) return undefined;
  if (next.code.length > 1 && /^\d/.test(line.code[0]) && !isUnder(next, line)) return undefined;
  if (
    next.is === 'item' &&
    line.code.length > 0 &&
    line.code.length === next.code.length &&
    /^\d+$/.test(line.code[0] + next.code[0]) &&
    Number(next.code.at(-1)) === Number(line.code.at(-1)) + 1 &&
    !line.isInCapitals
  )
    return undefined;
  // Cost groups are numbered 300, 310, 320.
  const isHundred =
    /^\d+00$/.test(line.code) && String(next.code).startsWith(line.code[0].replace(/0+$/, ''));
  const standsOut =
    isHundred ||
    (line.isInCapitals && !next.isInCapitals) ||
    line.indent < next.indent ||
    (line.chapterWord && !next.chapterWord) ||
    (line.code.length > 0 && next.code.length === 0);
  return next.isOverMeasures || standsOut ? 'likely' : undefined;
}

/** With nothing to tell them apart, lines may still be sums: if the whole list falls into groups that add up. */
function doubtPlainGroups(items) {
  const heads = [];
  let at = 0;
  while (at < items.length) {
    const head = items[at];
    let [sum, count] = [0, 0];
    while (sum < head.cents && at + count + 1 < items.length) sum += items[at + (count += 1)].cents;
    if (count === 0 || sum !== head.cents) return;
    heads.push(head);
    at += count + 1;
  }
  if (items.length - heads.length < Math.max(3, heads.length + 1)) return;
  for (const head of heads) head.doubt = { code: 'maybe_total', counts: false };
}

const commonDivisor = (a, b) => (b === 0 ? a : commonDivisor(b, a % b));

/** Round figures often add up by chance. Among others, a line that is the sum of its neighbours on one side is suspect. */
function doubtExactSums(items) {
  const amounts = items.map(({ cents }) => Math.abs(cents));
  const mean = sumOf(amounts, (cents) => cents) / items.length;
  if ((2 * items.length * amounts.reduce(commonDivisor, 0)) / mean >= CHANCE_FITS) return;
  for (const inOrder of [items, items.toReversed()]) {
    const countsBySum = new Map([[0, 0]]);
    let [sum, count] = [0, 0];
    for (const line of inOrder.filter(({ cents }) => cents !== 0)) {
      if (count - countsBySum.get(sum - line.cents) > 1)
        line.doubt ??= { code: 'maybe_total', counts: true, headsNothing: true };
      countsBySum.set((sum += line.cents), (count += 1));
    }
  }
}

/** Works upwards, so that what lies under a line is settled when the line is reached. */
export function markOutline(lines, reading) {
  markComponents(lines.filter((line) => line.is === 'item'));
  const items = lines.filter((line) => line.is === 'item');
  const below = new Map([[0, 0]]);
  const likely = [];
  const counted = [];
  let [sum, next] = [0, undefined];

  for (const line of items.toReversed()) {
    const covered = heldAbout(below, sum - line.cents);
    const count = covered === undefined ? 0 : counted.length - covered;
    const firstNumbered = counted.findLast(
      (each, at) => each.code.length > 0 || at < counted.length - MOST_COMPONENTS,
    );
    const isNumberedAbove = firstNumbered && isUnder(firstNumbered, line);
    const stands = next && line.name && line.cents !== 0 && standing(line, next);

    if (count > 0 && (isNumberedAbove || stands)) {
      line.is = 'heading';
      if (!isNumberedAbove && stands === 'likely') likely.push({ line, count });
    } else if (isNumberedAbove && !line.isMeasured && next.isOverMeasures) {
      line.is = 'heading';
      reading.warn('subtotal_differs', line);
    } else if ((isNumberedAbove && !line.isMeasured) || stands === 'sure') {
      line.doubt = { code: 'maybe_total', counts: false };
    } else {
      line.mayBeHeading = Boolean(stands);
      line.looksLikeHeading = stands && next.isOverMeasures && (line.isInCapitals || line.chapterWord);
      below.set((sum += line.cents), counted.push(line));
    }
    line.isOverMeasures = line.is === 'heading' ? next.isOverMeasures : line.isMeasured;
    next = line;
  }

  // One sum that happens to fit may be chance. Where several do, a line like them that does not fit is suspect.
  const [{ line: lone, count }] = likely.length === 1 ? likely : [{}];
  if (lone && !(count > 1 && lone.isOverMeasures)) {
    lone.is = 'item';
    if (count > 1 || lone.isOverMeasures || lone === items[0])
      lone.doubt = { code: 'maybe_total', counts: false };
  }
  const hasSums = items.some((line) => line.is === 'heading');
  for (const line of items) {
    const isSuspect = line.looksLikeHeading || (line.mayBeHeading && hasSums);
    if (isSuspect) line.doubt = { code: 'maybe_total', counts: true };
  }
  if (items.some((line) => line.is !== 'item' || line.doubt || line.isMeasured)) return;
  doubtPlainGroups(items);
  doubtExactSums(items);
}
