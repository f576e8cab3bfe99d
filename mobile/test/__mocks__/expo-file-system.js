/** The phone's files, in a real temporary folder. */
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = fs.mkdtempSync(path.join(tmpdir(), 'site-tracking-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

class Entry {
  constructor(...parts) {
    this.path = path.join(...parts.map((part) => part.path ?? part.replace('file://', '')));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async text() {
    return this.textSync();
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  moveSync(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('The destination already exists');
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
  async move(target, options) {
    this.moveSync(target, options);
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = { document: new Directory(root, 'documents'), cache: new Directory(root, 'cache') };
Object.values(Paths).forEach((folder) => folder.create());
