/** Builds the server: opens the database, sets up mail, files and live updates, and mounts every feature. */
import multipart from '@fastify/multipart';
import Fastify from 'fastify';

import { LIMITS } from '#rules';

import { startCleanup } from './cleanup/index.js';
import { openDatabase } from './database/index.js';
import { announceEpoch } from './epoch.js';
import { readJsonBodies } from './http/bodies.js';
import { DEADLINES, keepDeadlines } from './http/deadlines.js';
import { answerError, answerNotFound, loggableError } from './http/errorAnswers.js';
import { mountRoutes } from './http/mount.js';
import { openLive } from './live.js';
import { openMail } from './mail.js';
import { openFileStore } from './media/fileStore.js';
import { ROUTES } from './routes.js';
import { watchStorage } from './storage/watch.js';
import { serveWebApp } from './webApp.js';

const IDLE_CONNECTION_MS = 120_000;

/** The Fastify app, not yet listening. Routes are given its `services`. */
export async function createApp(
  settings,
  { clock = () => new Date(), logStream, deadlines = DEADLINES } = {},
) {
  const app = Fastify({
    bodyLimit: LIMITS.jsonBytes,
    connectionTimeout: IDLE_CONNECTION_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: answerError,
    logger: { level: settings.logLevel, stream: logStream, serializers: { err: loggableError } },
  });
  const logError = (error) => app.log.error({ err: error });
  keepDeadlines(app, deadlines);

  const files = await openFileStore(settings);
  const { db, pool, inLongRead } = await openDatabase(settings, logError);
  app.addHook('onClose', () => db.destroy());
  const live = await openLive(app, { db, pool, logError });
  const rereadEpoch = await announceEpoch(app, db);
  const storage = watchStorage(app, { db, settings });
  const mail = openMail(settings);
  app.decorate('services', { settings, clock, db, inLongRead, mail, files, live, storage, rereadEpoch });

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);
  readJsonBodies(app);
  await app.register(multipart);
  await mountRoutes(app, ROUTES);
  await app.register(serveWebApp, settings);
  startCleanup(app);
  return app;
}
