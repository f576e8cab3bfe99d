/** The mark that keeps a file out of iCloud's backup. As on a phone, it belongs to the file and not to its name. */
import { statSync } from 'node:fs';

const marked = new Map();

export const isBackedUp = (path) => marked.get(path) !== statSync(path).ino;

export default { ios: { excludeFromBackupKey: async (path) => void marked.set(path, statSync(path).ino) } };
