/** Exports the web app to mobile/dist when its sources have changed, with its offline list and compressed copies. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { APP_FOLDER, ROOT, runExpo } from './expo.js';

const DIST = join(APP_FOLDER, 'dist');
const STAMP = join(DIST, 'sources.sha256');
const NOT_SOURCE = /^(\.|(dist|node_modules|android|ios|test)$)|\.test\.js$/;

function filesIn(folder, isSkipped = () => false) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !isSkipped(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name), isSkipped) : join(folder, entry.name),
    );
}

function hashSources() {
  const sources = [APP_FOLDER, join(ROOT, 'rules')].flatMap((folder) =>
    filesIn(folder, (name) => NOT_SOURCE.test(name)),
  );
  const hash = createHash('sha256');
  for (const file of [...sources.sort(), join(ROOT, 'package-lock.json')]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function listFilesForOffline(id) {
  const worker = join(DIST, 'sw.js');
  const files = filesIn(DIST)
    .filter((file) => file !== worker && !/\.(html|json)$/.test(file))
    .map((file) => `/app/${relative(DIST, file).split(sep).join('/')}`);
  writeFileSync(worker, `const BUILD = ${JSON.stringify({ id, files })};\n${readFileSync(worker, 'utf8')}`);
}

/** One letter outside ASCII, even in a comment, has a browser hold the whole script at two bytes a character. */
function escapeScript(file) {
  const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;
  writeFileSync(file, readFileSync(file, 'utf8').replace(/[\u0080-\uffff]/g, escaped));
}

async function compress(file) {
  const bytes = readFileSync(file);
  // Brotli's top quality takes ten times as long for a few percent.
  const quality = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };
  writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, quality));
  writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

const sources = hashSources();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  // Standard output is left alone: `npm pack` answers on it.
  console.error('Building the web app…');
  runExpo(['export', '--platform', 'web', '--output-dir', DIST], {
    env: { WEB_BASE_PATH: '/app' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  filesIn(DIST)
    .filter((file) => file.endsWith('.js'))
    .forEach(escapeScript);
  listFilesForOffline(sources);
  await Promise.all(
    filesIn(DIST)
      .filter((file) => /\.(js|css|html|ttf)$/.test(file))
      .map(compress),
  );
  writeFileSync(STAMP, sources);
}
