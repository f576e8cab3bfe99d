/** The two ways in which an upload gets into another folder. */
import { constants, copyFile, link, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { flushFile } from '../app/storage/flush.js';

/** A hard link takes no room and outlives the deletion of its original. Some file systems have none. */
export async function hold(name, { from, to }) {
  const [original, held] = [path.join(from, name), path.join(to, name)];
  await rm(held, { force: true });
  await link(original, held).catch(() => copyFile(original, held));
}

/** A file of its own. It is made in `scratch`, on the same disk, and gets its place only once it is whole. */
export async function copyWhole(name, { from, to, scratch }) {
  const unfinished = path.join(scratch, name);
  await copyFile(path.join(from, name), unfinished, constants.COPYFILE_FICLONE);
  await flushFile(unfinished);
  await rename(unfinished, path.join(to, name));
}
