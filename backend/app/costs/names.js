/** The suppliers and workers on a company's costs. They are read from the records, so a mended typo is forgotten. */
import { sql } from 'kysely';

import { fieldRules, searchWords } from '#rules';

import { containsWord } from './selection.js';

const { optional, record, text } = fieldRules;

const MOST_NAMES = 30;

export const namesQuery = record({ q: optional(text()) });

/** The latest cost row of each name that matches the query's `q`, the latest first. */
export async function latestByName({ db, member, query }, kind) {
  const ofKind = sql`from costs where "companyId" = ${member.companyId} and kind = ${kind}`;
  const matches = searchWords(query.q ?? '').map((word) => sql`and ${containsWord('names.name', word)}`);
  // Hops through the index from each name to the next, so that the time follows the names and not the records.
  const { rows } = await sql`
    with recursive names (name) as (
      select min("nameKey") ${ofKind} and "nameKey" is not null
      union all
      select (select min("nameKey") ${ofKind} and "nameKey" > names.name) from names where names.name is not null
    )
    select latest.* from names join costs as latest on latest.id = (
      select id ${ofKind} and "nameKey" = names.name order by date desc, "createdAt" desc limit 1
    )
    where names.name is not null ${sql.join(matches, sql` `)}
    order by latest.date desc, latest."createdAt" desc, names.name
    limit ${MOST_NAMES}`.execute(db);
  return rows;
}
