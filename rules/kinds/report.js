/** A daily report from the site. */
import { CURRENCIES } from '../records/choices.js';
import { changesSchemaOf, declare, EDITS_WORKED_IN, schemaOf, shape } from '../records/declare.js';
import * as rules from '../records/fieldRules.js';
import { LIMITS } from '../records/limits.js';
import {
  AMOUNT,
  choice,
  FLAG,
  freeText,
  ID,
  INSTANT,
  listOf,
  NUMBER,
  optional,
  PAST_DAY,
  PROJECT_ID,
  TEXT,
  withDefault,
} from '../records/types.js';
import { REPLACED, searchTextOf, TYPED_IN } from './common.js';
import { COST_LINE, CREW_LINE, PHOTO, PROGRESS } from './reportLines.js';

const idOf = (line) => line.id;
const orNull = (field) => withDefault(optional(field), null);
const numberBetween = (min, max) => orNull({ ...NUMBER, rule: rules.between(min, max) });

/** The two coordinates are set together and cleared together. */
function coordinate(max, other) {
  const field = numberBetween(-max, max);
  const isPaired = (value, { parent }) =>
    value === undefined ? parent[other] === undefined : value !== null || typeof parent[other] !== 'number';
  return { ...field, rule: field.rule.test('paired', 'required', isPaired) };
}

/** Something that was sent and not taken as it was. A cost that is a crew line names that `list`. */
const NOTICE = shape(
  {
    code: choice(['progress_dropped', 'cost_moved_to_project', 'cost_converted']),
    stageId: optional(ID),
    stageName: optional(TEXT),
    list: choice(['crew']),
    lineId: ID,
    description: TEXT,
  },
  ['code', 'stageId', 'stageName', 'list', 'lineId', 'description'],
);

/** What a problem is called where there is room for one line. */
export const firstLineOf = (notes) =>
  Array.from(notes.trim().split('\n')[0].trim()).slice(0, LIMITS.nameLength).join('');

export const REPORT = declare({
  name: 'report',
  table: 'reports',
  isAuthored: true,
  sent: {
    projectId: PROJECT_ID,
    date: PAST_DAY,
    notes: freeText(LIMITS.notesLength),
    problem: withDefault(FLAG, false),
    weather: orNull(TEXT),
    lat: coordinate(90, 'lng'),
    lng: coordinate(180, 'lat'),
    gpsAccuracyM: numberBetween(0, 40_000_000),
    progress: listOf(PROGRESS, LIMITS.stagesPerProject, idOf, (line) => line.stageId),
    crew: listOf(CREW_LINE, LIMITS.crewLinesPerReport, idOf),
    costs: listOf(COST_LINE, LIMITS.costLinesPerReport, idOf, (line) => line.receiptId),
    photos: listOf(PHOTO, LIMITS.photosPerReport, idOf),
  },
  kept: {
    id: ID,
    createdAt: INSTANT,
    authorId: { ...ID, column: 'createdBy' },
    revision: NUMBER,
    problemSeenBy: optional(ID),
    problemSeenAt: optional(INSTANT),
  },
  shown: {
    projectName: TEXT,
    authorName: TEXT,
    problemSeenByName: optional(TEXT),
    crewCost: AMOUNT,
    currency: choice(CURRENCIES),
    notices: listOf(NOTICE),
    ...REPLACED,
  },
  hidden: ['companyId', 'notices', 'isProblemUnseen', 'searchText'],
  seenByWorkers: [
    'id',
    'projectId',
    'projectName',
    'date',
    'createdAt',
    'authorId',
    'authorName',
    'revision',
    'currency',
    'notes',
    'problem',
    'problemSeenBy',
    'problemSeenByName',
    'problemSeenAt',
    'weather',
    'lat',
    'lng',
    'gpsAccuracyM',
    'progress',
    'crew',
    'photos',
    'notices',
  ],
  seenByAuthor: ['costs', 'replaced', 'editedAt'],
  files: { field: 'photos', seenBy: 'site' },
  derive: (row) => ({
    isProblemUnseen: row.problem && !row.problemSeenAt ? 1 : null,
    searchText: searchTextOf(REPORT, row),
  }),
});

export const reportSchema = schemaOf(REPORT, {
  ...TYPED_IN,
  ...EDITS_WORKED_IN,
  id: rules.id(),
  createdAt: rules.optional(rules.instant()),
});

/** `revision` is that of the report on which the edit is based. */
export const reportChangesSchema = changesSchemaOf(REPORT, {
  ...TYPED_IN,
  revision: rules.optional(rules.between(1, 2 ** 31, 0)),
});
