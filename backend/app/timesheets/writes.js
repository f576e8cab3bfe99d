/** Logging, editing and deleting timesheets, one at a time or a crew's day at once. */
import { searchKey, TIMESHEET, timesheetChangesSchema, timesheetsOf, toWire } from '#rules';

import { findRepeat, newRecord, rowById } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { refuseOtherCurrency } from '../books/currency.js';
import { deleteAbsent, deleteOfKind } from '../books/deletions.js';
import { editOnce } from '../books/edits.js';
import { namesOfNew, withNames } from '../books/names.js';
import {
  createOfKind,
  findChangeable,
  findOfKind,
  findStageOfBody,
  findStageToBook,
  refuseUnlessAuthor,
  valuesOf,
} from '../books/records.js';
import { changesFrom, rowsIn } from '../database/queries.js';
import { created, Refusal } from '../http/answers.js';
import { askIfHoursRepeat } from './bookedHours.js';
import { crewLineValues, reportChangeFor } from './crewLines.js';
import { readTimesheet, withLabourCost } from './reads.js';

/** Books timesheets of one day as they were sent, each with its `stage`. */
async function book(call, sheets) {
  await askIfHoursRepeat(call, call.body.date, sheets);
  const { taxHundredths } = call.company;
  const changes = sheets.map((sheet) => ({
    kind: TIMESHEET,
    values: { ...newRecord(call, sheet.id), ...valuesOf(TIMESHEET, sheet), taxHundredths },
  }));
  const isLate = sheets.some(({ stage }) => stage.status === 'finalized');
  const stages = sheets.map(({ stage }) => stage);
  return changeBooks(call, changes, { action: isLate ? 'booked_late' : undefined, stages });
}

async function bookOne(call, stageFound) {
  const stage = await stageFound;
  const [timesheet] = await book(call, [{ ...call.body, stage }]);
  return withLabourCost({ ...timesheet, ...namesOfNew(call, stage) });
}

export const createTimesheet = (call) =>
  createOfKind(call, TIMESHEET, { find: findStageOfBody, create: bookOne, read: readTimesheet });

/** The timesheets of a sheet's earlier versions go, whether or not they have arrived. */
async function dropReplaced(call) {
  const changes = [];
  for (const id of call.body.replaces ?? []) {
    if (await rowById(call.db, 'costs', id)) {
      const before = await findOfKind(call, TIMESHEET, id, 'replaces');
      refuseUnlessAuthor(call, before);
      if (before.reportId) throw new Refusal('not_found', { field: 'replaces' });
      await findStageToBook(call, before);
      changes.push({ kind: TIMESHEET, before });
    } else await deleteAbsent(call, id);
  }
  if (changes.length > 0) await changeBooks(call, changes);
}

const isKnown = (call, { id }) =>
  findRepeat(call, 'costs', id, 'timesheet').catch((refusal) => {
    if (refusal.code !== 'deleted') throw refusal;
    return true;
  });

/** Workers whose id is already stored, or has been deleted, are left as they are, so the sheet can be sent again. */
export async function createCrew(call) {
  await dropReplaced(call);
  const sheets = timesheetsOf(call.body).map((sheet) => ({ ...sheet, id: newRecord(call, sheet.id).id }));
  const fresh = [];
  for (const [index, sheet] of sheets.entries()) {
    if (await isKnown(call, sheet)) continue;
    refuseOtherCurrency(call, TIMESHEET);
    const stage = await findStageToBook(call, sheet).catch((refusal) => {
      const isOwnStage = refusal.field === 'stageId' && call.body.workers[index].stageId;
      throw isOwnStage ? Object.assign(refusal, { field: `workers[${index}].stageId` }) : refusal;
    });
    fresh.push({ ...sheet, stage });
  }
  await book(call, fresh);

  const ids = sheets.map((sheet) => sheet.id);
  const stored = await rowsIn(withNames(call.db, 'costs'), 'costs.id', ids);
  if (stored.length === 0) throw new Refusal('deleted');
  const inOrder = ids.flatMap((id) => stored.filter((row) => row.id === id));
  const answer = { items: inOrder.map(withLabourCost), next: null };
  return fresh.length > 0 ? created(answer) : answer;
}

/** What an edit changes. A new hourly rate takes the place of a day rate. */
function valuesAfter(call, before, fields) {
  const values = changesFrom(before, valuesOf(TIMESHEET, fields));
  if ('hourlyRate' in values) values.dayRate ??= null;
  if (before.reportId) return crewLineValues(call, before, values);
  if (values.stageId === null) throw new Refusal('required', { field: 'stageId' });
  return values;
}

/** With no `values` it is deleted. */
async function save(call, before, values) {
  const changes = [{ kind: TIMESHEET, before, values }];
  if (before.reportId) changes.push(await reportChangeFor(call, before, values && { ...before, ...values }));
  await changeBooks(call, changes);
}

async function change(call, fields) {
  const values = await valuesAfter(call, await findOfKind(call, TIMESHEET, call.params.id), fields);
  const before = await findChangeable(call, TIMESHEET, values);
  const after = toWire(TIMESHEET, { ...before, ...values }, call.member);
  const alreadyThere = after.date === before.date && searchKey(after.workerName) === before.nameKey;
  if (!alreadyThere || fields.hours) await askIfHoursRepeat(call, after.date, [after], { alreadyThere });
  await save(call, before, values);
}

export const changeTimesheet = (call) =>
  editOnce(call, TIMESHEET, { schema: timesheetChangesSchema, change, read: readTimesheet });

export const deleteTimesheet = (call) => deleteOfKind(call, TIMESHEET, (before) => save(call, before));
