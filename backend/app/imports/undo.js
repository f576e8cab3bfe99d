/** Takes an import out of the books again. Nobody's later work goes with it unasked. */
import without from 'lodash/without.js';

import { EXPENSE, IMPORT, KINDS, OPENING_BILL, PROGRESS, PROJECT, STAGE } from '#rules';

import { findProject, refuseIfFinalized } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { isInBooks, listAsLeftover } from '../books/leftovers.js';
import { findOfKind, refuseUnlessAuthor } from '../books/records.js';
import { clearImport } from '../cleanup/leftovers.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { stagesOf } from './reads.js';
import { leftoverOf } from './staging.js';

const TEXTS = ['supplier', 'invoiceNo', 'description', 'searchText', 'nameKey', 'invoiceKey'];

const rowsOf = (db, { table }, { id }) =>
  db.selectFrom(table).where('importId', '=', id).where(isInBooks(table));

async function refuseIfBuiltOn(db, record) {
  const tables = new Set(
    KINDS.filter(({ columns }) => columns.includes('stageId')).map(({ table }) => table),
  );
  for (const table of tables) {
    let later = db
      .selectFrom(table)
      .select('stageId')
      .where(isInBooks(table))
      .where('stageId', 'in', rowsOf(db, STAGE, record).select('id'));
    if (KINDS.some((kind) => kind.table === table && kind.columns.includes('importId')))
      later = later.where('importId', 'is distinct from', record.id);
    const { stageId } = (await later.limit(1).executeTakeFirst()) ?? {};
    if (stageId)
      throw new Refusal('import_built_on', {
        details: { stageId, stageName: (await rowById(db, 'stages', stageId)).name },
      });
  }
}

async function editedIdsOf(db, record) {
  const ids = new Set();
  for (const kind of [STAGE, EXPENSE, OPENING_BILL]) {
    const edits = db.selectFrom('edits').select('recordId');
    const edited = await edits.where('recordId', 'in', rowsOf(db, kind, record).select('id')).execute();
    for (const { recordId } of edited) ids.add(recordId);
  }
  return ids;
}

/** A figure that the import set goes back, unless someone has changed it since. */
async function projectChanges(call, { projectId, projectFigures }) {
  if (!projectFigures) return [];
  const { before, after } = JSON.parse(projectFigures);
  const project = await findProject(call, projectId);
  const untouched = Object.entries(before).filter(([name]) => project[name] === after[name]);
  return [{ kind: PROJECT, before: project, values: Object.fromEntries(untouched) }];
}

async function closeGaps(db, projectId) {
  for (const [index, { id, order }] of (await stagesOf(db, projectId)).entries())
    if (order > index + 1) await updateRow(db, 'stages', id, { order: index + 1 });
}

export async function undoImport(call) {
  const { db } = call;
  const record = await findOfKind(call, IMPORT, call.params.id);
  refuseUnlessAuthor(call, record);
  await refuseIfBuiltOn(db, record);
  const finalized = db
    .selectFrom('stages')
    .selectAll()
    .where('companyId', '=', record.companyId)
    .where('status', '=', 'finalized');
  refuseIfFinalized(
    await finalized.where('id', 'in', rowsOf(db, EXPENSE, record).select('stageId')).executeTakeFirst(),
  );
  const editedIds = await editedIdsOf(db, record);
  if (editedIds.size > 0 && !call.query.edited)
    throw new Refusal('import_edited', { details: { count: editedIds.size } });

  let changes = [{ kind: IMPORT, before: record }];
  for (const kind of [PROGRESS, EXPENSE, OPENING_BILL, STAGE]) {
    // Reading the texts of so many rows would take longer than deleting them.
    const rows = await rowsOf(db, kind, record)
      .select(without(kind.columns, ...TEXTS))
      .execute();
    const stage = kind === PROGRESS ? { projectId: record.projectId } : undefined;
    // One that has been edited may have files, so it goes at once.
    const isStoredApart = ({ id }) => kind === EXPENSE && !editedIds.has(id);
    changes = changes.concat(
      rows.map((before) => ({ kind, before, stage, isStoredApart: isStoredApart(before) })),
    );
  }
  await listAsLeftover(call, leftoverOf(record));
  call.afterCommit((committed) => clearImport(committed, leftoverOf(record)));
  await changeBooks(call, changes.concat(await projectChanges(call, record)), {
    action: 'import_undone',
    isBulk: true,
  });
  if (record.kind === 'stages') await closeGaps(db, record.projectId);
}
