/** What the tests of a project's tabs share. */
import { waitFor } from '@testing-library/react-native';
import { tap } from '.';

/** Waits until what `read` gives matches. */
export const holds = (read, expected) => waitFor(async () => expect(await read()).toMatchObject(expected));

export async function openProject(app, person, tab) {
  await app.open(person);
  await tap('Projects', 'tab');
  await tap(/Mill Lane/);
  await tap(tab, 'tab');
}
