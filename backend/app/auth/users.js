/** User rows, and how they are answered. */
import { randomUUID } from 'node:crypto';

export function userAnswer({ id, email, displayName, language, pushToken, passwordHash, createdAt }) {
  return { id, email, displayName, language, pushToken, hasPassword: passwordHash !== null, createdAt };
}

export const userByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** The new row, or nothing if the address already has an account. */
export function addUser({ db, now }, user) {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), createdAt: now, ...user })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}
