/** Attachments that the app can't draw. */
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Attachments } from '@/components/media/Attachments';
import { SessionProvider } from '@/context/session';
import { loadLanguage } from '@/services/i18n';
import { beginSession, chooseServer } from '@/services/session';
import { clientFor } from '../../backend/test/support/client';
import { foundCompany, setUpApp, tap } from './support';

const app = setUpApp();

File.downloadFileAsync = async (url, target, { headers }) => {
  target.write(await clientFor(url).get('', undefined, headers));
  return target;
};

test.each([
  ['invoice.xml', 'application/xml'],
  ['orange.heic', 'image/heic'],
])('%s is listed by its name, and a tap hands it to another app', async (name, mimeType) => {
  const owner = await foundCompany(app.url);
  const file = await owner.upload(readFileSync(join(__dirname, '../../backend/test/api/files', name)), {
    name,
  });
  await loadLanguage();
  await chooseServer(app.url);
  await beginSession(owner);
  await renderAsync(
    <SessionProvider>
      <Attachments files={[file]} />
    </SessionProvider>,
  );
  await tap(name);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringContaining(name),
      expect.objectContaining({ mimeType }),
    ),
  );
  expect(screen.queryByLabelText(/photo 1/i)).toBeNull();
});
