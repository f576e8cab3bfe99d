/** A fresh PostgreSQL database for each test server, when TEST_DATABASE_URL names a cluster. */
import { randomUUID } from 'node:crypto';

export const CLUSTER_URL = process.env.TEST_DATABASE_URL;

export async function onCluster(statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(CLUSTER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Gives `{ name, url, drop }`. */
export async function createTestDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(`create database ${name}`);
  const url = Object.assign(new URL(CLUSTER_URL), { pathname: name }).href;
  return { name, url, drop: () => onCluster(`drop database ${name} with (force)`) };
}
