/** What a diary holds. Whoever asks for it, that is no more than a field worker sees of a colleague's report. */
import { REPORT, toWire } from '#rules';

import { findInProject, findProject } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { batchesOf, groupedBy } from '../database/queries.js';
import { inSnapshot } from '../database/transactions.js';
import { newestFirst, sortedBy } from '../http/paging.js';
import { attachmentsWithFiles } from '../media/attachments.js';
import { withinDays } from '../reports/filters.js';
import { withLines } from '../reports/reads.js';

const OUTSIDER = { role: 'field', userId: null };
const REPORTS_PER_READ = 10;

const oldestFirst = (query) => sortedBy(query, { ...newestFirst('reports'), direction: 'asc' });

/** A photo that the office has also filed with a cost is a picture of a receipt or a bill. */
const photosOf = (db, reportIds) =>
  attachmentsWithFiles(db)
    .select('storageKey')
    .where('ownerId', 'in', reportIds)
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('attachments as filed')
            .innerJoin('costs', 'costs.id', 'filed.ownerId')
            .select('filed.mediaId')
            .whereRef('filed.mediaId', '=', 'attachments.mediaId')
            .whereRef('filed.uploaderId', '=', 'attachments.uploaderId'),
        ),
      ),
    );

async function diaryOf({ db, today }, project, { from, to }, isChosen) {
  const chosen = db.selectFrom('reports').select('id').where('projectId', '=', project.id).where(isChosen);
  const reports = await oldestFirst(chosen.select('date')).execute();
  const photos = photosOf(db, chosen).clearSelect().select(db.fn.countAll().as('count'));
  const { name, client, siteAddress } = project;
  const company = await rowById(db, 'companies', project.companyId);
  return {
    companyName: company.name,
    currency: company.currency,
    project: { name, client, siteAddress },
    from: from ?? reports[0]?.date ?? to ?? today,
    to: to ?? reports.at(-1)?.date ?? from ?? today,
    reportIds: reports.map(({ id }) => id),
    photoCount: (await photos.executeTakeFirst()).count,
    chosen,
  };
}

export async function diaryOfProject(call) {
  return diaryOf(call, await findProject(call, call.params.id), call.query, withinDays(call.query));
}

export async function diaryOfReport(call) {
  const { id, projectId } = await findInProject(call, 'reports', call.params.id);
  return diaryOf(call, await findProject(call, projectId), {}, (where) => where('id', '=', id));
}

/** Yields the diary's reports, oldest first. One that has been deleted or moved out of it meanwhile is left out. */
export async function* entriesOf(call, { reportIds, chosen }) {
  for (const ids of batchesOf(reportIds, REPORTS_PER_READ)) {
    yield* await inSnapshot(call.db, async (db) => {
      const rows = db
        .selectFrom('reports')
        .selectAll()
        .where('id', 'in', chosen.where('id', 'in', ids));
      const reports = await withLines({ ...call, db }, await oldestFirst(rows).execute());
      const filesOf = groupedBy(await photosOf(db, ids).orderBy('position').execute(), 'ownerId');
      return reports.map((report) => ({ ...toWire(REPORT, report, OUTSIDER), photos: filesOf(report.id) }));
    });
  }
}
