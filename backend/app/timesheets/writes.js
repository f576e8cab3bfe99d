/** Logging, editing and deleting timesheets, one at a time or a crew's day at once. */
import { searchKey, TIMESHEET, timesheetChangesSchema, timesheetsOf, toWire } from '#rules';

import { findRepeat, newRecord } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { refuseOtherCurrency } from '../books/currency.js';
import { editOnce } from '../books/edits.js';
import { namesOfNew, withNames } from '../books/names.js';
import { createOfKind, findChangeable, findOfKind, findStageToBook, valuesOf } from '../books/records.js';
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
  return changeBooks(call, changes, { action: isLate ? 'booked_late' : undefined });
}

async function bookOne(call) {
  const stage = await findStageToBook(call, call.body);
  const [timesheet] = await book(call, [{ ...call.body, stage }]);
  return withLabourCost({ ...timesheet, ...namesOfNew(call, stage) });
}

export const createTimesheet = (call) =>
  createOfKind(call, TIMESHEET, { create: bookOne, read: readTimesheet });

/** Workers whose id is already stored are left as they are, so the sheet can be sent again. */
export async function createCrew(call) {
  const sheets = timesheetsOf(call.body).map((sheet) => ({ ...sheet, id: newRecord(call, sheet.id).id }));
  const fresh = [];
  for (const [index, sheet] of sheets.entries()) {
    if (await findRepeat(call, 'costs', sheet.id, 'timesheet')) continue;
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
  const answer = { items: ids.map((id) => withLabourCost(stored.find((row) => row.id === id))), next: null };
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

export async function deleteTimesheet(call) {
  await save(call, await findChangeable(call, TIMESHEET));
}
