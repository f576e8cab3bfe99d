/**
 * A backup is a gzipped tar of `manifest.json`, `records.sqlite` and `media/`. The records are a SQLite file
 * whichever database they came from, so the ordinary migrations bring an old backup up to date. One that
 * `sharesUploads` has them in a folder beside it instead.
 */
import { createReadStream, createWriteStream, mkdirSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import * as tar from 'tar';

import { readSettings } from '../app/settings.js';
import { flushNames } from '../app/storage/flush.js';
import { areOnSameDisk, RESERVES, whileRoomLasts } from '../app/storage/room.js';
import { VERSION } from '../app/version.js';
import { inScratchFolder } from './scratch.js';
import { sharedUploadsIn } from './shelf.js';

const PRODUCT = 'construction-site-tracking';
const FORMAT = 1;
const MANIFEST = 'manifest.json';
const CONTENTS = /^(manifest\.json|records\.sqlite|media\/[\w-]+(\.thumb)?)$/;

/** A backup's contents are laid out as a data folder is. */
export function stagingIn(folder) {
  const staging = readSettings({ DATA_DIR: folder });
  mkdirSync(staging.mediaDir);
  return staging;
}

async function* counted(chunks, report) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    report?.(`Backing up: ${Math.round(bytes / 1e6)} MB written`);
    yield chunk;
  }
}

/** The file appears under its name only once it is whole. */
export async function packArchive(
  staging,
  { madeAt, records, files, lostFiles, sharesUploads },
  file,
  report,
) {
  const about = { madeAt, records, files, lostCount: lostFiles.length, sharesUploads };
  const text = JSON.stringify({ product: PRODUCT, format: FORMAT, version: VERSION, ...about });
  await writeFile(path.join(staging.dataDir, MANIFEST), text);

  await inScratchFolder(path.dirname(file), async (beside) => {
    const reserve = areOnSameDisk(beside, staging.dataDir) ? RESERVES.backups : RESERVES.none;
    await pipeline(
      tar.create({ cwd: staging.dataDir, portable: true, strict: true }, [
        MANIFEST,
        'records.sqlite',
        'media',
      ]),
      // Photos do not shrink, so a higher level would only take longer.
      createGzip({ level: 1 }),
      (chunks) => counted(chunks, report),
      (chunks) => whileRoomLasts(chunks, beside, reserve),
      // It holds the firm's books and password hashes.
      createWriteStream(path.join(beside, 'backup'), { mode: 0o600, flush: true }),
    );
    await rename(path.join(beside, 'backup'), file);
  });
  await flushNames(path.dirname(file));
}

async function extract(file, folder) {
  const filter = (name, entry) => entry.type === 'File' && CONTENTS.test(name);
  const unpacking = tar.extract({ cwd: folder, strict: true, preserveOwner: false, filter });
  const atRest = new Promise((resolve) => unpacking.on('finish', resolve).on('abort', resolve));
  // Unzipping apart from tar makes the checksum at the very end count.
  await pipeline(createReadStream(file), createGunzip(), unpacking).catch(async (error) => {
    // Tar goes on writing what it was given, which would keep the folder from being removed.
    unpacking.on('error', () => {}).end();
    await atRest;
    throw error.syscall ? error : new Error(`${file} is damaged, cut short, or not a backup.`);
  });
}

/** Unpacks a backup into `staging`, and gives its manifest, with the folder of its `sharedUploads` if it has one. */
export async function unpackArchive(file, staging) {
  await extract(file, staging.dataDir);
  const manifest = await readFile(path.join(staging.dataDir, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(() => null);
  if (manifest?.product !== PRODUCT) throw new Error(`${file} is not a backup made by this program.`);
  if (manifest.format > FORMAT) {
    throw new Error(`${file} was made by release ${manifest.version}. Install that release or a later one.`);
  }
  return { ...manifest, sharedUploads: manifest.sharesUploads ? sharedUploadsIn(path.dirname(file)) : null };
}
