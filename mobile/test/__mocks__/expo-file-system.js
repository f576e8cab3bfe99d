/**
 * The phone's files, in a real temporary folder. As on a phone, a write empties the file before it fills it, and a
 * move over a file deletes that file first. `disk` stages what can go wrong.
 */
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clientFor, uploadForm } from '../../../backend/test/support/client';

const root = fs.mkdtempSync(path.join(tmpdir(), 'site-tracking-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

export const disk = {
  /** Called before each step of a change, with `write`, `replace` or `move` and the file's name. It may throw. */
  beforeStep: () => {},
  emptyCache() {
    Paths.cache.delete();
    Paths.cache.create();
  },
  /** What an update of the app does on iOS. */
  moveDocuments() {
    const moved = new Directory(`${Paths.document.path}-moved`);
    fs.renameSync(Paths.document.path, moved.path);
    Paths.document = moved;
  },
};
afterEach(() => {
  disk.beforeStep = () => {};
});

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
    fs.writeFileSync(this.path, content.slice(0, content.length / 2));
    disk.beforeStep('write', this.name);
    fs.writeFileSync(this.path, content);
  }
  moveSync(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('The destination already exists');
    disk.beforeStep('replace', target.name);
    fs.rmSync(target.path, { force: true });
    disk.beforeStep('move', target.name);
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
  async move(target, options) {
    this.moveSync(target, options);
  }
  createUploadTask(url, { uploadType, fieldName, mimeType, parameters, headers, onProgress }) {
    const uploadAsync = async () => {
      expect([uploadType, fieldName]).toEqual([UploadType.MULTIPART, 'file']);
      const [form, formHeaders] = uploadForm(fs.readFileSync(this.path), {
        id: parameters.id,
        name: parameters.fileName ?? this.name,
        type: mimeType,
      });
      const answer = await clientFor(url).send('POST', '', form, { ...formHeaders, ...headers });
      onProgress({ bytesSent: form.length, totalBytes: form.length });
      // iOS keeps the capitals in a header's name.
      return {
        status: answer.status,
        headers: { 'Content-Type': answer.headers['content-type'] },
        body: JSON.stringify(answer.body),
      };
    };
    return { uploadAsync, release() {} };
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

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
