/**
 * One user's unsent work on a phone: a file for each item, draft and photo, in the documents folder, which
 * the system never empties. No path is stored, because an update of the app can move that folder.
 */
import { Directory, File, Paths } from 'expo-file-system';

const SAVED = '.json';
const WRITING = '.writing';

function deleteIfThere(file) {
  if (file.exists) file.delete();
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Neither writing nor replacing a file is atomic here, so a record is written beside its file and then moved
 * over it. After a kill, a whole `.writing` file is the newest copy, and a cut one is dropped.
 */
function recordsIn(folder) {
  const fileOf = (id, ending) => new File(folder(), id + ending);
  const putInPlace = (id) => fileOf(id, WRITING).moveSync(fileOf(id, SAVED), { overwrite: true });

  function read(id) {
    const writing = fileOf(id, WRITING);
    if (writing.exists) {
      if (parse(writing.textSync())) putInPlace(id);
      else writing.delete();
    }
    const saved = fileOf(id, SAVED);
    return saved.exists ? parse(saved.textSync()) : null;
  }

  function write(id, record) {
    folder().create({ intermediates: true, idempotent: true });
    fileOf(id, WRITING).write(JSON.stringify(record));
    putInPlace(id);
  }

  return {
    get: async (id) => read(id),
    async all() {
      const files = folder().exists ? folder().list() : [];
      const ids = new Set(files.map(({ name }) => name.slice(0, name.lastIndexOf('.'))));
      return [...ids].map(read).filter(Boolean);
    },
    async update(id, change) {
      const record = change(read(id));
      if (record) write(id, record);
      else deleteIfThere(fileOf(id, SAVED));
      return record;
    },
  };
}

function filesIn(folder) {
  const fileOf = (id, size) => new File(folder(), `${id}.${size}.jpg`);
  return {
    async keep({ id, file, thumb }) {
      folder().create({ intermediates: true, idempotent: true });
      await new File(file.uri).move(fileOf(id, 'full'), { overwrite: true });
      if (thumb) await new File(thumb.uri).move(fileOf(id, 'thumb'), { overwrite: true });
    },
    async open(id, size = 'full') {
      const file = fileOf(id, size);
      return file.exists && file.size > 0 ? { uri: file.uri } : null;
    },
    async remove(ids) {
      for (const id of ids) for (const size of ['full', 'thumb']) deleteIfThere(fileOf(id, size));
    },
  };
}

export function openOutboxStore(owner) {
  const folder = (name) => () => new Directory(Paths.document, 'outbox', owner, name);
  return {
    items: recordsIn(folder('items')),
    sent: recordsIn(folder('sent')),
    drafts: recordsIn(folder('drafts')),
    files: filesIn(folder('photos')),
    erase: async () => deleteIfThere(new Directory(Paths.document, 'outbox', owner)),
    // A phone runs one copy of the app, and its background task shares that copy's outbox.
    exclusively: (work) => work(),
    watchItems: () => () => {},
  };
}
