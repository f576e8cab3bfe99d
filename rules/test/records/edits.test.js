/** Two people's edits of one record. */
import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { editBetween, mergeEdit } from '#rules';

const sand = { id: 'sand', description: 'Sand', amount: '850.00' };
const lime = { id: 'lime', description: 'Lime', amount: '20.00' };
const walls = { id: 'a', stageId: 'walls', newPct: 80 };
const seen = { notes: 'Dry', costs: [sand, lime], progress: [walls], attachmentIds: ['x'] };
const meet = (theirs, mine) => mergeEdit({ ...seen, ...theirs }, editBetween(seen, { ...seen, ...mine }));

test('an edit holds only the lines that were touched', () => {
  const cheaper = { ...sand, amount: '800.00' };
  expect(editBetween(seen, { ...seen, costs: [cheaper, lime] })).toEqual({
    before: { costs: [sand] },
    costs: [cheaper],
  });
  expect(editBetween(seen, { ...seen, costs: [lime, sand] })).toBeNull();
});

test('two changes to different fields of one line both stand, and nobody is told', () => {
  expect(
    meet({ costs: [{ ...sand, amount: '85.00' }] }, { costs: [{ ...sand, description: 'Grit' }, lime] }),
  ).toEqual({
    changes: { costs: [{ id: 'sand', description: 'Grit', amount: '85.00' }] },
    replaced: [],
  });
});

test('of two changes to one value the later stands, and names what it replaced', () => {
  const corrected = { ...walls, newPct: 8 };
  const mine = { notes: 'Rain', progress: [{ ...walls, newPct: 85 }] };
  expect(meet({ notes: 'Wet', progress: [corrected] }, mine)).toEqual({
    changes: mine,
    replaced: [
      { field: 'notes', value: 'Wet' },
      { field: 'progress.newPct', line: corrected, value: 8 },
    ],
  });
});

test('a line that one person removed and the other changed goes with the later arrival', () => {
  const changed = { ...lime, amount: '25.00' };
  expect(meet({ costs: [sand] }, { costs: [sand, changed] })).toEqual({
    changes: { costs: [sand, changed] },
    replaced: [{ field: 'costs', line: lime, value: null }],
  });
  expect(meet({ costs: [sand, changed] }, { costs: [sand] })).toEqual({
    changes: { costs: [sand] },
    replaced: [{ field: 'costs', line: changed, value: changed }],
  });
});

test('progress added for one stage by both makes one line, and lists of ids merge', () => {
  const roof = (id, newPct) => ({ progress: [walls, { id, stageId: 'roof', newPct }] });
  const { changes } = meet(
    { ...roof('b', 10), attachmentIds: ['x', 'y'] },
    { ...roof('c', 15), attachmentIds: ['z'] },
  );
  expect(changes).toEqual({ ...roof('b', 15), attachmentIds: ['y', 'z'] });
});

test('an edit that meets no other gives what its author saved, however often it is laid over', () => {
  const line = fc.record({ id: fc.constantFrom('a', 'b', 'c'), amount: fc.nat(2), description: fc.nat(1) });
  const record = fc.record({ notes: fc.nat(1), costs: fc.uniqueArray(line, { selector: ({ id }) => id }) });
  const sorted = ({ notes, costs }) => ({
    notes,
    costs: [...costs].sort((a, b) => a.id.localeCompare(b.id)),
  });
  const property = fc.property(record, record, (before, after) => {
    const edit = editBetween(before, after) ?? { before: {} };
    const { changes, replaced } = mergeEdit(before, edit);
    const once = { ...before, ...changes };
    expect([sorted(once), replaced]).toEqual([sorted(after), []]);
    expect(mergeEdit(once, edit)).toEqual({ changes, replaced: [] });
  });
  fc.assert(property, { seed: 20_270_106, numRuns: 300 });
});
