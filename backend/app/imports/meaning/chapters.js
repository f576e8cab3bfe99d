/** Groups a bill's items under its chapters. Bills mark those in many ways, and the surest way that divides the items is taken. */
import { isUnder } from './billLines.js';
import { textOf } from './reading.js';
import { cellOf } from './table.js';

const LONGEST_HEADING = 100;
const CONTINUED = /\s*\(?\b(cont'?d|continued|continuare|continuaci[oó]n|suite|fortsetzung)\b\.?\)?\s*$/i;

const isHeading = (line) => line.is === 'heading' || line.headsLines;
const isOutside = (item) => ['mark_up', 'after_total'].includes(item.doubt?.code);

/** `{ name, items, isChapter }` for each heading with items, and for each item that stands under none. */
function groupsUnder(lines, headings) {
  const chosen = new Set(headings);
  const groups = [];
  let open;
  for (const line of lines) {
    const name = line.name.replace(CONTINUED, '');
    if (chosen.has(line) && !(name === open?.name && String(line.code) === String(open.heading.code)))
      groups.push((open = { name, heading: line, items: [], isChapter: true }));
    if (line.is !== 'item') continue;
    const isBeside =
      open?.hasNumbered &&
      line.code.length > 0 &&
      line.code.length <= open.heading.code.length &&
      !isUnder(line, open.heading);
    if (open && isUnder(line, open.heading)) open.hasNumbered = true;
    if (open && !isBeside && !isOutside(line)) open.items.push(line);
    else groups.push({ name: line.name, items: [line] });
  }
  return groups.filter(({ items }) => items.length > 0);
}

function groupsByColumn(lines) {
  const groups = new Map();
  let name;
  for (const line of lines) {
    if (!line.label) name = textOf(cellOf(line, 'chapter')) || name;
    if (line.is !== 'item') continue;
    const key = name && !isOutside(line) ? name : line;
    if (!groups.has(key))
      groups.set(key, { name: key === line ? line.name : name, items: [], isChapter: key !== line });
    groups.get(key).items.push(line);
  }
  return [...groups.values()];
}

/** Of headings that follow one another, the first: the others are its notes or its sections. */
function firstOfEachRun(lines, isCandidate, endsRun) {
  const firsts = [];
  let isOpen = true;
  for (const line of lines) {
    if (isOpen && isCandidate(line)) isOpen = !firsts.push(line);
    else if (endsRun(line)) isOpen = true;
  }
  return firsts;
}

function* waysToHead(lines) {
  const headings = lines.filter(isHeading);
  const numbered = headings.filter(({ code }) => code.length > 0);
  const depths = [...new Set(numbered.map(({ code }) => code.length))].sort();
  const words = new Set(headings.map(({ chapterWord }) => chapterWord).filter(Boolean));
  const nextItems = new Map();
  lines.reduceRight(
    (next, line) => nextItems.set(line, next) && (line.is === 'item' && line.code.length > 0 ? line : next),
    undefined,
  );

  const overItems = numbered.filter((line) => nextItems.get(line) && isUnder(nextItems.get(line), line));
  const byWord = [...words].map((word) => headings.filter(({ chapterWord }) => chapterWord === word));
  yield* byWord.filter(([first]) => first.line < overItems[0]?.line);
  for (const depth of depths) yield overItems.filter(({ code }) => code.length <= depth);
  yield* byWord;
  for (const depth of depths) yield numbered.filter(({ code }) => code.length <= depth);

  const isItem = (line) => line.is === 'item';
  const readsAsTitle = (line) =>
    isHeading(line) &&
    line.name.length <= LONGEST_HEADING &&
    !/^\p{Ll}|^(note|nota|hinweis)\b/iu.test(line.name.replace(/^\p{Lu}(?!ot[ae]\b|inweis\b)/u, '#'));
  yield firstOfEachRun(lines, (line) => isHeading(line) && line.isInCapitals, isItem);
  yield firstOfEachRun(lines, readsAsTitle, (line) => line.is === 'subtotal');
  yield firstOfEachRun(lines, readsAsTitle, isItem);
}

/** The bill's chapters, or nothing if it has fewer than two. */
export function chaptersOf(lines) {
  const divides = (groups) => groups.filter(({ isChapter }) => isChapter).length > 1;
  const byColumn = groupsByColumn(lines);
  if (divides(byColumn)) return byColumn;
  for (const headings of waysToHead(lines)) {
    const groups = groupsUnder(lines, headings);
    if (divides(groups)) return groups;
  }
  return undefined;
}
