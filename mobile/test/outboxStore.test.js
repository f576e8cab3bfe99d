/** The phone's store of unsent work, when the app dies or the disk fills in the middle of a write. */
import { disk } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { openOutboxStore } from '@/services/device/outboxStore';

const OTHER = { id: 'other', notes: 'Untouched' };
const BEFORE = { id: 'report', notes: 'Before' };
const AFTER = { id: 'report', notes: 'After' };

async function interruptAt(step, existing) {
  const owner = randomUUID();
  const { items } = openOutboxStore(owner);
  for (const record of existing) await items.update(record.id, () => record);
  disk.beforeStep = (current) => {
    if (current === step) throw new Error('Killed');
  };
  await expect(items.update(AFTER.id, () => AFTER)).rejects.toThrow('Killed');
  disk.beforeStep = () => {};
  return openOutboxStore(owner).items;
}

test.each([
  ['halfway through the new copy', 'write', BEFORE],
  ['before the old copy is deleted', 'replace', AFTER],
  ['between deleting the old copy and moving the new one', 'move', AFTER],
])('a kill %s leaves the queue whole', async (_when, step, survivor) => {
  expect(await (await interruptAt(step, [OTHER, BEFORE])).all()).toEqual([OTHER, survivor]);
});

test('a first write that is cut short leaves nothing', async () => {
  expect(await (await interruptAt('write', [OTHER])).all()).toEqual([OTHER]);
});

test('erasing one user’s store leaves another’s', async () => {
  const stores = [randomUUID(), randomUUID()].map(openOutboxStore);
  for (const { drafts } of stores) await drafts.update(OTHER.id, () => OTHER);
  await stores[0].erase();
  expect(await Promise.all(stores.map(({ drafts }) => drafts.all()))).toEqual([[], [OTHER]]);
});

test('a record deleted after an interrupted write does not come back', async () => {
  const items = await interruptAt('replace', [BEFORE]);
  await items.update(BEFORE.id, () => null);
  expect(await items.all()).toEqual([]);
});
