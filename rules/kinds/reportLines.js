/** The lines of a daily report: progress, costs and photos. */
import { declare } from '../records/declare.js';
import { between } from '../records/fieldRules.js';
import { LIMITS } from '../records/limits.js';
import {
  AMOUNT,
  choice,
  ID,
  NUMBER,
  optional,
  PROGRESS_PCT,
  STAGE_ID,
  TEXT,
  withDefault,
} from '../records/types.js';
import { COST, COST_COLUMNS, searchTextOf, STAGE_NAME } from './common.js';

/**
 * A step in a stage's progress, made by a report or by finalizing. Its row's `id` is the report's, and `production`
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
  hidden: ['id', 'date', 'createdAt', 'production'],
  seenByWorkers: ['id', 'reportId', 'stageId', 'stageName', 'stageStatus', 'fromPct', 'newPct'],
  derive: (row) => ({ fromPct: row.fromPct ?? 0, production: row.production ?? 0 }),
  share: ({ production }) => ({ production }),
});

/** While `expenseId` names the expense that has taken its place, it is not counted. */
export const COST_LINE = declare({
  ...COST,
  name: 'cost_line',
  isLine: true,
  sent: {
    stageId: withDefault(optional(STAGE_ID), null),
    description: { ...TEXT, exportAs: 'description' },
    amount: AMOUNT,
  },
  kept: { id: ID, reportId: ID, expenseId: optional(ID) },
  shown: STAGE_NAME,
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
  ],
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
  shown: {
    id: ID,
    reportId: ID,
    uploadState: choice(['pending', 'done']),
    mediaId: ID,
    thumbUrl: optional(TEXT),
    fullUrl: TEXT,
  },
  seenByWorkers: ['id', 'reportId', 'width', 'height', 'uploadState', 'mediaId', 'thumbUrl', 'fullUrl'],
});
