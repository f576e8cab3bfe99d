/**
 * Builds the web app whenever npm turns the sources into a package: for `npm pack`, and for an install from a
 * git URL. npm also runs this after installing a checkout's own dependencies, which needs no web app.
 */
import { realpathSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(import.meta.dirname, '..');
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isInstalledElsewhere =
  process.env.npm_config_global || realpathSync(process.env.npm_config_local_prefix ?? root) !== root;

if (isPacking || isInstalledElsewhere) await import('./build-web.js');
