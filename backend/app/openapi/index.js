/** The OpenAPI description, generated from the same declarations that mount and validate the routes. */
import { ERRORS, IMPORT_KINDS, KINDS, PERMISSIONS } from '#rules';

import { VERSION } from '../version.js';
import { answerSchemaOf, isRequired, jsonSchemaOf, recordSchemaOf } from './schemas.js';

const UUID = { type: 'string', format: 'uuid' };
const TEXT = { type: 'string' };
const json = (schema) => ({ 'application/json': { schema } });

const REFUSAL = {
  description: 'A refusal or a failure. `x-error-codes` gives the status and meaning of each code.',
  content: json({
    type: 'object',
    required: ['error'],
    properties: {
      error: {
        type: 'object',
        required: ['code', 'message'],
        properties: {
          code: { ...TEXT, enum: Object.keys(ERRORS) },
          message: TEXT,
          field: TEXT,
          details: { type: 'object' },
        },
      },
    },
  }),
};

const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['file'],
      properties: {
        id: UUID,
        fileName: TEXT,
        file: { ...TEXT, contentMediaType: 'application/octet-stream' },
      },
    },
  },
};

const SHEET = {
  'multipart/form-data': {
    schema: {
      type: 'object',
      required: ['kind', 'file'],
      properties: {
        kind: { ...TEXT, enum: IMPORT_KINDS },
        locale: TEXT,
        projectId: UUID,
        choices: { ...TEXT, contentMediaType: 'application/json' },
        file: { ...TEXT, contentMediaType: 'application/octet-stream' },
      },
    },
  },
};

function whoMay(permission) {
  if (permission === 'anyone') return 'Needs no sign-in.';
  if (permission === 'signedIn') return 'For anyone who is signed in.';
  return `Roles: ${PERMISSIONS[permission].join(', ')}.`;
}

function parametersOf(url, query) {
  const inPath = [...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: UUID,
  }));
  const inQuery = Object.entries(query?.describe().fields ?? {}).map(([name, field]) => ({
    name,
    in: 'query',
    required: isRequired(field),
    schema: jsonSchemaOf({ ...field, nullable: false }),
  }));
  return [...inPath, ...inQuery];
}

function requestBodyOf({ route, body }) {
  if (route === 'POST /media') return { required: true, content: UPLOAD };
  if (route === 'POST /imports/preview') return { required: true, content: SHEET };
  return body && { required: true, content: json(jsonSchemaOf(body.describe())) };
}

function successesOf(method, { route, body, answer }) {
  const content = answer && json(answerSchemaOf(answer));
  if (method === 'DELETE') return { 204: { description: 'Deleted.' } };
  if (method !== 'POST') return { 200: { description: 'Done.', content } };
  const takesId = route === 'POST /media' || body?.fields.id;
  if (!takesId) return { '2XX': { description: 'Done.', content } };
  return {
    200: { description: 'This id was sent before: the stored record.', content },
    201: { description: 'The new record.', content },
  };
}

export function describeApi(declarations) {
  const paths = {};
  for (const declaration of declarations) {
    const { route, summary, permission, query } = declaration;
    const [method, url] = route.split(' ');
    (paths[url.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = {
      tags: [url.split(/[/.]/)[1]],
      summary,
      description: whoMay(permission),
      security: permission === 'anyone' ? [] : undefined,
      parameters: parametersOf(url, query),
      requestBody: requestBodyOf(declaration),
      responses: { ...successesOf(method, declaration), default: { $ref: '#/components/responses/Refusal' } },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Construction Site Tracking', version: VERSION },
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: REFUSAL },
      schemas: Object.fromEntries(KINDS.map((kind) => [kind.name, recordSchemaOf(kind)])),
    },
    'x-error-codes': ERRORS,
  };
}

/** The declarations, followed by that of the route which describes them all. */
export function withDescription(declarations) {
  let description;
  const all = [
    ...declarations,
    {
      route: 'GET /openapi.json',
      summary: 'Read this description of the API',
      permission: 'anyone',
      handle({ reply }) {
        reply.type('application/json; charset=utf-8');
        return (description ??= Buffer.from(JSON.stringify(describeApi(all))));
      },
    },
  ];
  return all;
}
