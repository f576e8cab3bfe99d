/** One user's unsent work in a browser: IndexedDB, shared by all the app's tabs. */
import { clear, createStore, delMany, get, promisifyRequest, setMany, values } from 'idb-keyval';
import { newId } from '../ids';

const SIZES = ['full', 'thumb'];
const LEASE_MS = 6_000;

function recordsIn(database, onChange) {
  return {
    get: async (id) => (await get(id, database)) ?? null,
    all: () => values(database),
    // One transaction reads and writes, so a change made in another tab is never overwritten.
    update: (id, change) =>
      database('readwrite', async (records) => {
        const record = change((await promisifyRequest(records.get(id))) ?? null);
        if (record) records.put(record, id);
        else records.delete(id);
        await promisifyRequest(records.transaction);
        onChange?.(id);
        return record;
      }),
  };
}

function filesIn(database) {
  return {
    async keep({ id, file, thumb }) {
      // As bytes, because Safari's private windows store no Blobs.
      const sizes = thumb ? [file, thumb] : [file];
      const bytes = await Promise.all(sizes.map(({ blob }) => blob.arrayBuffer()));
      await setMany(
        bytes.map((each, index) => [`${id}.${SIZES[index]}`, each]),
        database,
      );
    },
    async open(id, size = 'full') {
      const bytes = await get(`${id}.${size}`, database);
      return bytes ? { blob: new Blob([bytes], { type: 'image/jpeg' }) } : null;
    },
    remove: (ids) =>
      delMany(
        ids.flatMap((id) => SIZES.map((size) => `${id}.${size}`)),
        database,
      ),
  };
}

/** Web Locks need HTTPS. On a plain address the tabs take turns through a lease that its holder renews. */
async function withLease(leases, work) {
  const holder = newId();
  const isFree = (lease) => !lease || lease.holder === holder || Math.abs(Date.now() - lease.at) > LEASE_MS;
  const claim = () =>
    leases.update('sender', (lease) => (isFree(lease) ? { holder, at: Date.now() } : lease));
  // A disk too full for the lease must not stop the sending that would empty it.
  const claimed = () =>
    claim().then(
      (lease) => lease.holder === holder,
      () => true,
    );
  while (!(await claimed())) await new Promise((resolve) => setTimeout(resolve, LEASE_MS / 20));
  const renewal = setInterval(claimed, LEASE_MS / 3);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await leases.update('sender', (lease) => (isFree(lease) ? null : lease));
  }
}

export function openOutboxStore(owner) {
  // Asks the browser not to clear the site's storage when the disk runs low. Plain HTTP can't ask.
  navigator.storage?.persist();
  const name = `outbox/${owner}`;
  const database = (part) => createStore(`${name}/${part}`, 'records');
  const otherTabs = new BroadcastChannel(name);
  const leases = recordsIn(database('leases'));
  return {
    items: recordsIn(database('items'), (id) => otherTabs.postMessage(id)),
    sent: recordsIn(database('sent')),
    drafts: recordsIn(database('drafts')),
    files: filesIn(database('photos')),
    erase: () => Promise.all(['items', 'sent', 'drafts', 'photos'].map((part) => clear(database(part)))),
    exclusively: (work) => (navigator.locks ? navigator.locks.request(name, work) : withLease(leases, work)),
    watchItems(listener) {
      const tell = ({ data }) => listener(data);
      otherTabs.addEventListener('message', tell);
      return () => otherTabs.removeEventListener('message', tell);
    },
  };
}
