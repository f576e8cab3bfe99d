/** One tab of a project mounted alone, which is much quicker than the whole app. */
import { act, cleanupAsync, fireEvent, renderAsync, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { OverlayHost } from '@/components/Overlay';
import { ToastHost } from '@/components/ToastHost';
import { OutboxProvider } from '@/context/outbox';
import { SessionProvider, useSession } from '@/context/session';
import { loadLanguage } from '@/services/i18n';
import { beginSession, chooseServer } from '@/services/session';
import { inFront } from './index';

function OnceSignedIn({ Tab, project }) {
  const [params, setParams] = useState({});
  if (!useSession().company) return null;
  return (
    <OutboxProvider>
      <OverlayHost>
        <Tab project={project} route={{ params }} navigation={{ setParams }} />
      </OverlayHost>
      <ToastHost />
    </OutboxProvider>
  );
}

export async function mountTab(Tab, project, person) {
  await cleanupAsync();
  await loadLanguage();
  await chooseServer(person.url);
  await beginSession(person);
  await renderAsync(
    <SessionProvider>
      <OnceSignedIn Tab={Tab} project={project} />
    </SessionProvider>,
  );
}

/** Presses the last control with this label, or else with this text. A search by role is slow on a long form. */
export async function press(words) {
  const control = await waitFor(() => {
    const found = inFront().queryAllByLabelText(words).at(-1) ?? inFront().getAllByText(words).at(-1);
    expect(found).toBeEnabled();
    return found;
  });
  await act(async () => void fireEvent.press(control));
}
