/** A name on the firm's crew list, with the rate at which reports' crew lines are costed. */
import { changesSchemaOf, declare, schemaOf, shape } from '../records/declare.js';
import { searchKey } from '../records/searchKey.js';
import { AMOUNT, DAY, HOURS, ID, optional, TEXT } from '../records/types.js';
import { REPLACED, STAMP, TYPED_IN } from './common.js';
import { TIMESHEET } from './timesheet.js';

/** `formerKey` is its name before the last renaming, which reports that were typed earlier still use. */
export const CREW_MEMBER = declare({
  name: 'crew_member',
  table: 'crew',
  sent: { name: TEXT, hourlyRate: optional(AMOUNT), dayRate: optional(AMOUNT) },
  kept: STAMP,
  shown: REPLACED,
  hidden: ['companyId', 'nameKey', 'formerKey'],
  seenByWorkers: ['id', 'name'],
  label: (row) => row.name,
  derive: (row) => ({ nameKey: searchKey(row.name) }),
});

const isOnlyRate = (dayRate, { parent }) => !dayRate || !parent.hourlyRate;
const options = { ...TYPED_IN, dayRate: optional(AMOUNT).rule.test('one rate', 'two_rates', isOnlyRate) };

export const crewMemberSchema = schemaOf(CREW_MEMBER, options);
export const crewMemberChangesSchema = changesSchemaOf(CREW_MEMBER, options);

/** A name whose hours are waiting for a rate. */
export const UNPRICED_NAME = shape({ name: TEXT, hours: HOURS, since: DAY });

const { workerName, hours, stageId, reportId } = TIMESHEET.fields;
const WHO_AND_HOW_LONG = { id: ID, reportId, date: DAY, workerName, stageId, hours };

/** A timesheet as the site knows it, with no money. */
export const SITE_HOURS = shape(WHO_AND_HOW_LONG, Object.keys(WHO_AND_HOW_LONG));
