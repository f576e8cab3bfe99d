/**
 * Edits that meet. An edit holds only what its author changed, and under `before` the same fields as they saw them.
 * Of a list it holds only the lines that were touched. Records are as on the wire.
 */
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

/** A report's progress and an invoice have one line for a stage, whoever added it. Other lines are known by their id, if they have one. */
function keyOf(list, line) {
  if (typeof line !== 'object') return line;
  return ['progress', 'lines'].includes(list) ? line.stageId : (line.id ?? line);
}

const byKey = (list, lines) => new Map((lines ?? []).map((line) => [keyOf(list, line), line]));

const differs = (a, b) => !isEqual(a ?? null, b ?? null);

/** The fields of `line` that are otherwise in `other`. */
const differingFields = (line, other) =>
  typeof line === 'object'
    ? Object.keys(line).filter((field) => field !== 'id' && differs(line[field], other[field]))
    : [];

function touchedLines(list, before, after) {
  const [was, is] = [byKey(list, before), byKey(list, after)];
  const isTouched = (key) =>
    !was.has(key) || !is.has(key) || differingFields(is.get(key), was.get(key)).length > 0;
  return [before, after].map((lines) => (lines ?? []).filter((line) => isTouched(keyOf(list, line))));
}

/** The edit that takes the fields of `after` from `before` to there, or null when they are the same. */
export function editBetween(before, after) {
  const edit = { before: {} };
  for (const [field, value] of Object.entries(after)) {
    if (value === undefined) continue;
    const [was, is] = Array.isArray(value)
      ? touchedLines(field, before[field], value)
      : [before[field] ?? null, value];
    if (differs(was, is)) [edit.before[field], edit[field]] = [was, is];
  }
  return Object.keys(edit.before).length > 0 ? edit : null;
}

const overwrites = ({ stored, before, after }) => differs(stored, before) && differs(stored, after);

function mergeLine(list, { stored, before, after }, replaced) {
  const touched = differingFields(after, before ?? stored);
  if (touched.length === 0) return stored;
  const merged = { ...stored };
  for (const field of touched) {
    if (overwrites({ stored: stored[field], before: before?.[field], after: after[field] }))
      replaced.push({ field: `${list}.${field}`, line: stored, value: stored[field] });
    merged[field] = after[field];
  }
  return merged;
}

function mergeList(list, lines, replaced) {
  const [merged, was, is] = [lines.stored, lines.before, lines.after].map((each) => byKey(list, each));
  for (const [key, before] of was) {
    if (is.has(key) || !merged.has(key)) continue;
    const stored = merged.get(key);
    if (differingFields(before, stored).length > 0)
      replaced.push({ field: list, line: stored, value: stored });
    merged.delete(key);
  }
  for (const [key, after] of is) {
    const [stored, before] = [merged.get(key), was.get(key)];
    const isBroughtBack = before && !stored && differingFields(after, before).length > 0;
    if (isBroughtBack) replaced.push({ field: list, line: before, value: null });
    if (stored) merged.set(key, mergeLine(list, { stored, before, after }, replaced));
    else if (isBroughtBack || !before) merged.set(key, after);
  }
  return [...merged.values()];
}

/**
 * Lays an edit over the `stored` record. Gives its `changes`, with whole lists, and in `replaced` each value of a
 * colleague's that it overwrites, as `{ field, line?, value }`. A line that they had removed has the value null.
 */
export function mergeEdit(stored, { before, editId, ...edit }) {
  const changes = {};
  const replaced = [];
  for (const [field, after] of Object.entries(edit)) {
    const values = { stored: stored[field], before: before[field], after };
    if (Array.isArray(after)) changes[field] = mergeList(field, values, replaced);
    else if (!(field in before)) changes[field] = after;
    else if (differs(before[field], after)) {
      changes[field] = after;
      if (overwrites(values)) replaced.push({ field, value: stored[field] ?? null });
    }
  }
  return { changes, replaced };
}

/** The values that an edit touches: `notes`, `costs/<line>/amount`, or `costs/<line>` for a line that comes or goes. */
export function valuesTouchedBy({ before, ...edit }) {
  return Object.keys(before).flatMap((field) => {
    if (!Array.isArray(edit[field])) return differs(before[field], edit[field]) ? [field] : [];
    const [was, is] = [byKey(field, before[field]), byKey(field, edit[field])];
    return [...new Set([...was.keys(), ...is.keys()])].flatMap((key) =>
      was.has(key) && is.has(key)
        ? differingFields(is.get(key), was.get(key)).map((name) => `${field}/${key}/${name}`)
        : [`${field}/${key}`],
    );
  });
}

function linesSparing(list, { before, after }, spared) {
  const [was, is] = [byKey(list, before), byKey(list, after)];
  for (const key of new Set([...was.keys(), ...is.keys()])) {
    const line = `${list}/${key}`;
    const fields = spared.filter((value) => value.startsWith(`${line}/`)).map((value) => value.split('/')[2]);
    const isChanged = was.has(key) && is.has(key);
    if (spared.includes(line) || (fields.length > 0 && !isChanged)) {
      was.delete(key);
      is.delete(key);
    } else if (fields.length > 0) {
      is.set(key, { ...is.get(key), ...pick(was.get(key), fields) });
    }
  }
  return [[...was.values()], [...is.values()]];
}

/** The edit without its changes to the `spared` values, which are named as `valuesTouchedBy` names them. */
export function editSparing({ before, ...edit }, spared) {
  const unspared = (side) =>
    Object.fromEntries(Object.entries(side).filter(([field]) => !spared.includes(field)));
  const rest = { ...unspared(edit), before: unspared(before) };
  for (const list of Object.keys(before).filter((field) => Array.isArray(edit[field])))
    [rest.before[list], rest[list]] = linesSparing(list, { before: before[list], after: edit[list] }, spared);
  return rest;
}
