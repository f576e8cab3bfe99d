/**
 * A backup is a gzipped tar of `manifest.json`, `records.sqlite` and `media/`. The records are a SQLite file
 * whichever database they came from, so the ordinary migrations bring an old backup up to date.
 */
import { createReadStream, createWriteStream, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import * as tar from 'tar';

import { readSettings } from '../app/settings.js';

const PRODUCT = 'construction-site-tracking';
const FORMAT = 1;
const MANIFEST = 'manifest.json';
const CONTENTS = /^(manifest\.json|records\.sqlite|media\/[\w-]+(\.thumb)?)$/;

/** Runs `work(folder)` on a new folder inside `parent`, and removes that however the work or the process ends. */
export async function inScratchFolder(parent, work) {
  mkdirSync(parent, { recursive: true, mode: 0o700 });
  const folder = mkdtempSync(path.join(parent, '.unfinished-'));
  const remove = () => rmSync(folder, { recursive: true, force: true });
  process.once('exit', remove);
  try {
    return await work(folder);
  } finally {
    process.off('exit', remove);
    remove();
  }
}

/** A backup's contents are laid out as a data folder is. */
export function stagingIn(folder) {
  const staging = readSettings({ DATA_DIR: folder });
  mkdirSync(staging.mediaDir);
  return staging;
}

export async function packArchive(staging, manifest, file) {
  const text = JSON.stringify({ product: PRODUCT, format: FORMAT, ...manifest });
  await writeFile(path.join(staging.dataDir, MANIFEST), text);
  await pipeline(
    tar.create({ cwd: staging.dataDir, portable: true, strict: true }, [MANIFEST, 'records.sqlite', 'media']),
    // Photos do not shrink, so a higher level would only take longer.
    createGzip({ level: 1 }),
    // It holds the firm's books and password hashes.
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
}

async function extract(file, folder) {
  const filter = (name, entry) => entry.type === 'File' && CONTENTS.test(name);
  // Unzipping apart from tar makes the checksum at the very end count.
  await pipeline(
    createReadStream(file),
    createGunzip(),
    tar.extract({ cwd: folder, strict: true, preserveOwner: false, filter }),
  ).catch((error) => {
    throw error.syscall ? error : new Error(`${file} is damaged, cut short, or not a backup.`);
  });
}

/** Unpacks a backup into `staging`, and gives its manifest. */
export async function unpackArchive(file, staging) {
  await extract(file, staging.dataDir);
  const manifest = await readFile(path.join(staging.dataDir, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (manifest?.product !== PRODUCT) throw new Error(`${file} is not a backup made by this program.`);
  if (manifest.format > FORMAT) {
    throw new Error(`${file} was made by release ${manifest.version}. Install that release or a later one.`);
  }
  return manifest;
}
