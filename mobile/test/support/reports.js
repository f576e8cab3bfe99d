/** What the tests of reporting share. */
import { setConnected } from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { sessionStore } from '@/services/session';
import { buildFirm, see, setUpApp } from '.';

export const sharp = createRequire(__filename)('sharp');

/** A picture as the camera leaves it, in the cache folder. */
export async function snapshot({ width = 64, height = 48, orientation = 1 } = {}) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  const plain = sharp({ create: { width, height, channels: 3, background: 'orange' } });
  await plain.withMetadata({ orientation }).toFile(file.path);
  return file.uri;
}

export function setUpReporting() {
  const app = setUpApp();
  afterEach(() => setConnected(true));

  /** Stops the outbox, as the end of the app's process would. */
  const kill = () => act(async () => sessionStore.set({ server: app.url }));

  return Object.assign(app, {
    kill,
    async restart(person) {
      await kill();
      await app.open(person);
    },
    async setSignal(hasSignal) {
      await app.setFault({ offline: !hasSignal });
      await act(async () => setConnected(hasSignal));
    },
    /** A firm whose worker has the form open. `arrived(expected)` waits until the server holds those reports. */
    async openForm({ prepare, ...site } = {}) {
      const firm = await buildFirm(app.url, site);
      await prepare?.(firm);
      await app.open(firm.worker);
      await see('Progress');
      const reports = () => firm.owner.all(`/reports?projectId=${firm.project.id}`);
      const arrived = (expected) => waitFor(async () => expect(await reports()).toMatchObject(expected));
      return { ...firm, reports, arrived };
    },
  });
}
