/** Takes an import out of the books again. Nobody's later work goes with it unasked. */
import without from 'lodash/without.js';

import { EXPENSE, IMPORT, KINDS, OPENING_BILL, PROGRESS, PROJECT, STAGE } from '#rules';

import { findProject, refuseIfFinalized } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { findOfKind, refuseUnlessAuthor } from '../books/records.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { stagesOf } from './reads.js';

const TEXTS = ['supplier', 'invoiceNo', 'description', 'searchText', 'nameKey', 'invoiceKey'];

const rowsOf = (db, { table }, { id }) => db.selectFrom(table).where('importId', '=', id);

async function refuseIfBuiltOn(db, record) {
  const tables = new Set(
    KINDS.filter(({ columns }) => columns.includes('stageId')).map(({ table }) => table),
  );
  for (const table of tables) {
    let later = db
      .selectFrom(table)
      .select('stageId')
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

async function askIfEdited(db, record) {
  let count = 0;
  for (const kind of [STAGE, EXPENSE, OPENING_BILL]) {
    const edited = db.selectFrom('edits').select('recordId').distinct();
    count += (await edited.where('recordId', 'in', rowsOf(db, kind, record).select('id')).execute()).length;
  }
  if (count > 0) throw new Refusal('import_edited', { details: { count } });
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
  if (!call.query.edited) await askIfEdited(db, record);

  let changes = [{ kind: IMPORT, before: record }];
  for (const kind of [PROGRESS, EXPENSE, OPENING_BILL, STAGE]) {
    // Reading the texts of so many rows would take longer than deleting them.
    const rows = await rowsOf(db, kind, record)
      .select(without(kind.columns, ...TEXTS))
      .execute();
    const stage = kind === PROGRESS ? { projectId: record.projectId } : undefined;
    changes = changes.concat(rows.map((before) => ({ kind, before, stage })));
  }
  await changeBooks(call, changes.concat(await projectChanges(call, record)), {
    action: 'import_undone',
    isBulk: true,
  });
  if (record.kind === 'stages') await closeGaps(db, record.projectId);
}
