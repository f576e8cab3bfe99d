/** The lines of a daily report: progress, crew, costs and photos. */
import without from 'lodash/without.js';

import { declare, shape } from '../records/declare.js';
import { between } from '../records/fieldRules.js';
import { LIMITS } from '../records/limits.js';
import {
  AMOUNT,
  choice,
  FLAG,
  HOURS,
  ID,
  NUMBER,
  optional,
  PROGRESS_PCT,
  STAGE_ID,
  TEXT,
  withDefault,
} from '../records/types.js';
import { COST, COST_COLUMNS, searchTextOf, STAGE_NAME } from './common.js';
import { TIMESHEET } from './timesheet.js';

/**
 * A step in a stage's progress, made by a report, by finalizing or by an import. Its row's `id` is the report's, and `production`
 * is what it adds to the step before.
 */
export const PROGRESS = declare({
  name: 'progress',
  table: 'progress',
  key: ['stageId', 'date', 'createdAt', 'id'],
  isLine: true,
  sent: { stageId: STAGE_ID, newPct: PROGRESS_PCT },
  kept: { id: { ...ID, column: 'lineId' }, reportId: optional(ID), fromPct: PROGRESS_PCT },
  shown: STAGE_NAME,
  hidden: ['id', 'date', 'createdAt', 'production', 'importId', 'isOpening'],
  seenByWorkers: ['id', 'reportId', 'stageId', 'stageName', 'stageStatus', 'fromPct', 'newPct'],
  derive: (row) => ({
    fromPct: row.fromPct ?? 0,
    production: row.production ?? 0,
    isOpening: row.isOpening ?? 0,
  }),
  share: ({ production }) => ({ production }),
});

const ANY_STAGE = withDefault(optional(STAGE_ID), null);

/**
 * A timesheet as a line of its report. It is answered with no rate and no cost, whoever asks. `hoursElsewhere` is what
 * its name has that day outside this report.
 */
export const CREW_LINE = declare({
  ...TIMESHEET,
  isLine: true,
  sent: { workerName: TEXT, stageId: ANY_STAGE, hours: TIMESHEET.sent.hours },
  kept: { id: ID, reportId: ID, isUnpriced: FLAG },
  shown: { ...STAGE_NAME, hoursElsewhere: HOURS },
  hidden: without(
    TIMESHEET.columns,
    'id',
    'reportId',
    'isUnpriced',
    'workerName',
    'stageId',
    'hoursTenThousandths',
  ),
  seenByWorkers: ['id', 'reportId', 'workerName', 'stageId', 'stageName', 'stageStatus', 'hours'],
});

const UPLOAD = {
  uploadState: choice(['pending', 'done']),
  mediaId: ID,
  thumbUrl: optional(TEXT),
  fullUrl: TEXT,
};

const RECEIPT = shape({ ...UPLOAD, contentType: optional(TEXT) }, [...Object.keys(UPLOAD), 'contentType']);

/** While `expenseId` names the expense that has taken its place, it is not counted. */
export const COST_LINE = declare({
  ...COST,
  name: 'cost_line',
  isLine: true,
  sent: {
    stageId: ANY_STAGE,
    description: { ...TEXT, exportAs: 'description' },
    amount: AMOUNT,
    // With no default, so that an edit that does not know of it keeps it.
    receiptId: optional(ID),
  },
  kept: { id: ID, reportId: ID, expenseId: optional(ID) },
  shown: { ...STAGE_NAME, receipt: RECEIPT },
  hidden: [
    ...COST_COLUMNS,
    'projectId',
    'date',
    'createdBy',
    'createdAt',
    'category',
    'isRefund',
    'position',
  ],
  seenByAuthor: [
    'id',
    'reportId',
    'stageId',
    'stageName',
    'stageStatus',
    'description',
    'amount',
    'expenseId',
    'receiptId',
    'receipt',
  ],
  files: { field: 'receiptId', seenBy: 'author' },
  label: (row) => row.description,
  derive: (row) => ({
    category: 'site',
    isRefund: 0,
    counted: row.expenseId ? 0 : row.amount,
    searchText: searchTextOf(COST_LINE, row),
  }),
});

const PIXELS = withDefault(optional({ ...NUMBER, rule: between(0, LIMITS.picturePixels, 0) }), null);

/** Its `id` is also that of its file, once the report's author has uploaded it. */
export const PHOTO = declare({
  sent: { width: PIXELS, height: PIXELS },
  shown: { id: ID, reportId: ID, ...UPLOAD },
  seenByWorkers: ['id', 'reportId', 'width', 'height', 'uploadState', 'mediaId', 'thumbUrl', 'fullUrl'],
});
