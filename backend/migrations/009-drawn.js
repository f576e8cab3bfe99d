/** The part of spending that is bills on orders, which the outlook tells from the rest. */
import { addColumns } from '../app/database/schema.js';

export async function up(db) {
  await addColumns(db, 'totals', { drawn: 'bigint default 0' });
}
