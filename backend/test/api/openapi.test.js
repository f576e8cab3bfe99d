/** The API's description: served, stored in the docs, and true to the routes. */
import { readFileSync } from 'node:fs';

import { beforeAll, expect, test } from '@jest/globals';

import { ROUTES } from '../../app/routes.js';
import { clientFor, startStandIn } from '../support/index.js';

let served;

beforeAll(async () => {
  const server = await startStandIn();
  served = await clientFor(server.url).get('/openapi.json').finally(server.close);
});

test('docs/openapi.json is current (`npm run openapi` rewrites it)', () => {
  expect(JSON.parse(readFileSync(new URL('../../../docs/openapi.json', import.meta.url), 'utf8'))).toEqual(
    served,
  );
});

test('every route is described', () => {
  const operations = Object.values(served.paths).flatMap(Object.values);
  expect(operations).toHaveLength(ROUTES.length);
  expect(operations.filter(({ summary }) => !summary)).toEqual([]);
});

test('a route gives its roles, and the fields and limits that it validates', () => {
  const { description, requestBody } = served.paths['/expenses'].post;
  const { required, properties } = requestBody.content['application/json'].schema;
  expect(description).toBe('Roles: owner, manager.');
  expect(required.sort()).toEqual(['amount', 'category', 'date', 'projectId', 'stageId']);
  expect(properties.supplier).toEqual({ type: ['string', 'null'], maxLength: 200 });
  expect(properties.attachmentIds).toMatchObject({ maxItems: 10, items: { format: 'uuid' } });
  expect(
    served.paths['/expenses/{id}'].patch.requestBody.content['application/json'].schema.required,
  ).toBeUndefined();
});
