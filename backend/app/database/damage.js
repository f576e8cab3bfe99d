/** Finding out that a SQLite file is damaged. PostgreSQL looks after its own files. */
import { sql } from 'kysely';

export const isDamage = ({ code }) => /^SQLITE_(CORRUPT|NOTADB)/.test(code);

/** Reads every page, and fails as a query that met the damage would. Matching the indexes too takes far longer. */
export async function checkPages(db, { withIndexes } = {}) {
  const { rows } = await sql.raw(`pragma ${withIndexes ? 'integrity_check' : 'quick_check'}(1)`).execute(db);
  const finding = Object.values(rows[0])[0].split('\n').at(-1);
  if (finding !== 'ok') throw Object.assign(new Error(finding), { code: 'SQLITE_CORRUPT' });
}

/** Reading goes on. A write would be acknowledged, and then lost with the file. */
export const refuseWrites = (db) => sql`pragma query_only = on`.execute(db);
