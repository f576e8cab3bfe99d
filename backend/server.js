/** Starts the server with the settings in the environment. */
import { serve } from './app/serve.js';
import { readSettings } from './app/settings.js';

try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(`The server could not start: ${error.message || error.code}`);
  process.exit(1);
}
