/** Serves the built web app at /app/, compressed, cacheable and under a strict content security policy. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

const SELF = "'self'";
const POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Photos and PDFs need the sign-in header, so the app fetches them and shows them as blobs.
  imgSrc: [SELF, 'blob:', 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: [SELF],
};

const HASHED_NAME = /[.-][0-9a-f]{16,}[.@]/;
const OPEN = { config: { permission: 'anyone' } };

function setHeaders(response, file) {
  const isHashed = HASHED_NAME.test(path.basename(file));
  response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  response.setHeader('vary', 'accept-encoding');
  // The service worker lies under /app/, but opens / and /app offline too.
  if (path.basename(file).startsWith('sw.js')) response.setHeader('service-worker-allowed', '/');
}

export async function serveWebApp(app, { webDir }) {
  for (const url of ['/', '/app']) app.get(url, OPEN, (_request, reply) => reply.redirect('/app/'));
  if (!existsSync(webDir)) return;

  await app.register(helmet, {
    // Helmet's default policy upgrades requests to HTTPS, which a server on the office network lacks.
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders,
  });

  app.get('/app/*', OPEN, (request, reply) => {
    const file = request.params['*'];
    // A path with no extension is one of the app's own screens.
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
}
