/** Folders for work in progress. Each is named after its process, so that one whose process was killed can be told. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { hostname } from 'node:os';
import path from 'node:path';

const PREFIX = '.unfinished-';
const MACHINE = createHash('sha256').update(hostname()).digest('hex').slice(0, 8);
const LONGEST_WORK_MS = 86_400_000;

const remove = (folder) => rmSync(folder, { recursive: true, force: true });

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** Only its age tells of another machine's folder, or of one whose process id has been given out again. */
function isAbandoned(folder) {
  const [, machine, pid] = /^(\w+)-(\d+)-/.exec(path.basename(folder).slice(PREFIX.length)) ?? [];
  if (!pid || (machine === MACHINE && !isRunning(Number(pid)))) return true;
  return Date.now() - statSync(folder, { throwIfNoEntry: false })?.mtimeMs > LONGEST_WORK_MS;
}

export function removeAbandonedScratch(parent) {
  const names = existsSync(parent) ? readdirSync(parent).filter((name) => name.startsWith(PREFIX)) : [];
  for (const name of names) if (isAbandoned(path.join(parent, name))) remove(path.join(parent, name));
}

/** Runs `work(folder)` on a new folder inside `parent`, and removes that when the work or the process ends. */
export async function inScratchFolder(parent, work) {
  mkdirSync(parent, { recursive: true, mode: 0o700 });
  removeAbandonedScratch(parent);
  const folder = mkdtempSync(path.join(parent, `${PREFIX}${MACHINE}-${process.pid}-`));
  const removeFolder = () => remove(folder);
  process.once('exit', removeFolder);
  try {
    return await work(folder);
  } finally {
    process.off('exit', removeFolder);
    removeFolder();
  }
}
