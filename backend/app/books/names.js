/** Records of a stage, with the names of their author, their project and that stage. */
import memoize from 'lodash/memoize.js';

import { prepared } from '../database/queries.js';
import { isInBooks } from './leftovers.js';
import { findOfKind } from './records.js';

/** Selects whole rows of `table`, each with `authorName`, `projectName`, `stageName` and `stageStatus`. */
export function withNames(db, table) {
  return db
    .selectFrom(table)
    .leftJoin('users', 'users.id', `${table}.createdBy`)
    .leftJoin('stages', 'stages.id', `${table}.stageId`)
    .leftJoin('projects', 'projects.id', `${table}.projectId`)
    .selectAll(table)
    .select('projects.name as projectName')
    .select(['users.displayName as authorName', 'stages.name as stageName', 'stages.status as stageStatus']);
}

/** The same names for a row that the caller has just created, which saves reading it again. */
export const namesOfNew = ({ member }, stage) => ({
  authorName: member.displayName,
  stageName: stage.name,
  stageStatus: stage.status,
});

const selectWithNames = memoize((table) =>
  prepared((db, $) => withNames(db, table).where(`${table}.id`, '=', $.id).where(isInBooks(table))),
);

const rowWithNames = async (db, table, id) => (await selectWithNames(table)(db, { id }))[0];

/** One of the company's records, as a row of `withNames`. */
export const findWithNames = (call, kind, id) => findOfKind(call, kind, id, undefined, rowWithNames);
