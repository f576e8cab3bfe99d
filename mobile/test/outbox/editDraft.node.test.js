/** An edit's draft, laid over a report that a colleague has changed since. */
import { expect, test } from '@jest/globals';
import { editBetween } from '../../../rules/index.js';
import { movedTo } from '../../services/outbox/draft.js';
import { progressOf } from '../../services/outbox/draftProgress.js';
import { caughtUp, draftOfEdit, isChanged } from '../../services/outbox/editDraft.js';

const sand = { id: 'sand', stageId: 'walls', description: 'Sand', amount: '850.00' };
const lime = { id: 'lime', stageId: null, description: 'Lime', amount: '20.00' };
const walls = { id: 'line', stageId: 'walls', newPct: 80 };
const REPORT = {
  id: 'report',
  projectId: 'mill',
  date: '2026-03-02',
  currency: 'EUR',
  notes: 'First',
  weather: null,
  progress: [walls],
  costs: [sand, lime],
  problem: false,
  crew: [],
  photos: [],
};

const formOf = (changes) => ({ kind: 'report', record: { ...REPORT, ...changes }, labels: {} });
const untouched = draftOfEdit(formOf());
const meet = (mine, theirs) => caughtUp({ ...untouched, ...mine }, formOf(theirs), { lineIds: [] });

function editOf(draft) {
  const { projectId, date, notes, costs } = draft;
  return editBetween(draft.base.record, { projectId, date, notes, costs, progress: progressOf(draft, []) });
}

test('lines that a colleague added, changed or removed follow, and are no change of the author’s', () => {
  const costs = [
    { ...sand, amount: '85.00' },
    { ...lime, id: 'nails' },
  ];
  const draft = meet({}, { notes: 'Theirs', progress: [], costs });
  expect(draft).toMatchObject({ notes: 'Theirs', costs });
  expect([draft.progress, isChanged(draft)]).toEqual([{}, false]);
});

test('of one line, each keeps the field that they changed, and a clash still names what the author saw', () => {
  const mine = { notes: 'Mine', costs: [{ ...sand, description: 'Fine sand' }, lime] };
  expect(editOf(meet(mine, { notes: 'Theirs', costs: [{ ...sand, amount: '85.00' }, lime] }))).toEqual({
    notes: 'Mine',
    costs: [{ ...sand, description: 'Fine sand', amount: '85.00' }],
    before: { notes: 'First', costs: [{ ...sand, amount: '85.00' }] },
  });
});

test('whoever moves the report, no line names a stage of the site that it has left', () => {
  const roof = { id: 'new', stageId: 'roof', newPct: 5 };
  const tiles = { ...lime, id: 'tiles', stageId: 'roof' };
  const movedHere = meet(movedTo(untouched, { id: 'villa' }), {
    progress: [walls, roof],
    costs: [sand, tiles],
  });
  const movedThere = meet(
    { progress: { ...untouched.progress, roof }, costs: [sand, tiles] },
    { projectId: 'villa', progress: [], costs: [{ ...sand, stageId: null }, lime] },
  );
  for (const { projectId, progress, costs } of [movedHere, movedThere])
    expect([projectId, progress, costs.map(({ stageId }) => stageId)]).toEqual(['villa', {}, [null, null]]);
});

test('an edit that is moved and moved back is no edit', () => {
  const away = { ...untouched, ...movedTo(untouched, { id: 'villa' }) };
  expect([isChanged(away), isChanged({ ...away, ...movedTo(away, { id: 'mill' }) })]).toEqual([true, false]);
});

test('a draft that outlived its own saving changes nothing, and no longer owns the photo', () => {
  const saved = { notes: 'Saved', photos: [{ id: 'photo', width: 8, height: 6 }] };
  const draft = meet({ ...saved, ownPhotoIds: ['photo'] }, saved);
  expect([isChanged(draft), draft.ownPhotoIds]).toEqual([false, []]);
});
