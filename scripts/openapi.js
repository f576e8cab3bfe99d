/** Writes docs/openapi.json from the routes. Run it after changing a route; a test fails until then. */
import { writeFileSync } from 'node:fs';

import { describeApi } from '../backend/app/openapi/index.js';
import { ROUTES } from '../backend/app/routes.js';

writeFileSync(
  new URL('../docs/openapi.json', import.meta.url),
  `${JSON.stringify(describeApi(ROUTES), null, 2)}\n`,
);
