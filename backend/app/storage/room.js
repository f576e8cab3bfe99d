/** Shares out a disk's last room: uploads stop first, then backups, and what is left is for the records. */
import { existsSync, statSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import path from 'node:path';

const GIB = 2 ** 30;
const CHECK_EVERY_BYTES = 256 * 1024;

/** A reserve gives, for a disk's size, how much of it some writing leaves free. On a small disk it is a share. */
export const RESERVES = {
  backups: (diskBytes) => Math.min(GIB / 4, diskBytes / 16),
  none: () => 0,
};

/** Uploads also leave what the next backup needs: a copy of the records, and its archive. */
export const uploadsReserve =
  ({ sqliteFile }) =>
  (diskBytes) =>
    Math.min(GIB, diskBytes / 4) + 1.5 * (statSync(sqliteFile, { throwIfNoEntry: false })?.size ?? 0);

export const isOutOfRoom = (error) => ['ENOSPC', 'EDQUOT'].includes(error.code);

export async function hasRoom(folder, reserve, bytes = 0) {
  const { bavail, blocks, bsize } = await statfs(folder);
  // A file system that does not tell its size, as some network ones don't, gives 0 for both.
  return blocks === 0 || bavail * bsize - bytes >= reserve(blocks * bsize);
}

/** Fails as a full disk does, but with the reserve still free. */
export async function needRoom(folder, reserve, bytes) {
  if (await hasRoom(folder, reserve, bytes)) return;
  throw Object.assign(new Error(`The disk that holds ${folder} has too little room left.`), {
    code: 'ENOSPC',
  });
}

/** Passes a stream's chunks on while there is room for them. A declared length could be false, or be one of many. */
export async function* whileRoomLasts(chunks, folder, reserve) {
  let allowed = 0;
  for await (const chunk of chunks) {
    if (chunk.length > allowed) {
      allowed = Math.max(chunk.length, CHECK_EVERY_BYTES);
      await needRoom(folder, reserve, allowed);
    }
    allowed -= chunk.length;
    yield chunk;
  }
}

const diskOf = (folder) => (existsSync(folder) ? statSync(folder).dev : diskOf(path.dirname(folder)));

/** A folder that is yet to be made is on the disk of the one above it. */
export const areOnSameDisk = (folder, other) => diskOf(folder) === diskOf(other);
