/** Logs each change that moves a money figure, and each that the owner makes to someone else's record. */
import { columnOf, EFFECTS, fromCents, PROJECT, toWire } from '#rules';

import { newRecord, rowById } from '../access/records.js';
import { insertRows } from '../database/queries.js';
import { placesOf } from './places.js';

/** The `projectId` of an entry about something that belongs to the whole company. */
const NO_PROJECT = '';

/** Of a row that comes or goes, only these are listed. */
const FIGURES = ['amount', 'hours', 'percent'];

const idsOf = (files) => String(files.map(({ id }) => id));

async function shown(db, field, stored = null) {
  return field.table && stored
    ? ((await rowById(db, field.table, stored))?.[field.nameColumn] ?? null)
    : toWire(field, stored);
}

/** `{ field, type, before, after }` for each field that a client can send and that this change alters. */
async function differencesIn(db, { kind, before, after, files, filesBefore }) {
  const differences = [];
  for (const [name, field] of Object.entries(kind.sent)) {
    const [was, is] = [before, after].map((row) => row?.[columnOf(name, field)]);
    if (was === is || field.item || name === kind.files?.field) continue;
    if (!((before && after) || FIGURES.includes(field.type))) continue;
    // A rate or a recovery that was never set is not worth a line.
    if (!was && !is && !(before && after) && (field.isOptional || 'default' in field)) continue;
    const type = field.table ? 'text' : field.type;
    differences.push({
      field: name,
      type,
      before: await shown(db, field, was),
      after: await shown(db, field, is),
    });
  }
  if (before && files && idsOf(files) !== idsOf(filesBefore))
    differences.push({
      field: kind.files.field,
      type: 'number',
      before: filesBefore.length,
      after: files.length,
    });
  return differences;
}

const labelOf = ({ kind, stage, before, after }) => stage?.name ?? kind.label?.(after ?? before) ?? null;

async function differencesOf(db, [subject, ...lines]) {
  const differences = await differencesIn(db, subject);
  for (const line of lines.filter((each) => !each.isUnlisted)) {
    for (const each of await differencesIn(db, line)) differences.push({ ...each, line: labelOf(line) });
  }
  return differences;
}

function effectsOn(tally, scopeId, { before, after }) {
  const moved = { ...tally.allTimeOf(scopeId) };
  for (const own of ['contractValue', 'budget']) moved[own] = (after?.[own] ?? 0) - (before?.[own] ?? 0);
  const columns = Object.entries(EFFECTS.fields).map(([name, field]) => columnOf(name, field));
  return Object.fromEntries(
    columns.filter((column) => moved[column]).map((column) => [column, moved[column]]),
  );
}

export async function logChanges(call, tally, changes, { action, isBulk }) {
  const { db, company, member } = call;
  const [subject] = changes;
  const { kind, before, after } = subject;
  if (!before && !action) return;

  const differences = await differencesOf(
    db,
    isBulk ? changes.filter((each) => each === subject || each.kind === PROJECT) : changes,
  );
  const movesMoney = tally.rows.length > 0 || differences.some(({ type }) => type === 'amount');
  const isOthers =
    kind.isAuthored && before?.createdBy !== member.userId && (!after || differences.length > 0);
  if (!action && !movesMoney && !isOthers) return;

  const record = after ?? before;
  const [{ projectId = NO_PROJECT }] = placesOf(subject).slice(-1);
  const facts = {
    projectName: (await rowById(db, 'projects', projectId))?.name ?? (kind === PROJECT ? record.name : null),
    authorName: (await rowById(db, 'users', record.createdBy)).displayName,
    label: labelOf(subject),
    date: record.date ?? null,
    amount: kind.isMoney ? fromCents(record.counted ?? record.amount ?? record.price) : null,
    currency: company.currency,
    changes: differences,
    effects: effectsOn(tally, company.id, changes.find((each) => each.kind === PROJECT) ?? subject),
  };

  // A change that spans projects is listed on each, with what it did there.
  const otherIds = new Set(changes.flatMap(placesOf).map((place) => place.projectId ?? projectId));
  otherIds.delete(projectId);
  const entryOn = (id, isCopy) => ({
    ...newRecord(call),
    action: action || (after ? 'edited' : 'deleted'),
    recordType: kind.name,
    recordId: record.id,
    projectId: id,
    isCopy,
    facts: JSON.stringify(otherIds.size ? { ...facts, effectsHere: effectsOn(tally, id, {}) } : facts),
  });
  await insertRows(db, 'auditLog', [entryOn(projectId, 0), ...[...otherIds].map((id) => entryOn(id, 1))]);
}
