/** A tablet held sideways gets the desk's layout. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildFirm, setUpApp, tap } from './support';

const app = setUpApp();

const turnTo = (width, height) =>
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

test('a stage opens beside its table, and its form keeps what is typed when the tablet is turned', async () => {
  const { owner, stages } = await buildFirm(app.url);
  turnTo(1180, 820);
  await app.open(owner);
  await tap('Projects', 'tab');
  await tap(/Mill Lane/, 'row');
  await tap('Stages', 'tab');
  await tap(/Walls/, 'row');
  await tap('Edit stage');
  fireEvent.changeText(await screen.findByLabelText('Stage name'), 'Outer walls');

  turnTo(820, 1180);
  turnTo(1180, 820);
  fireEvent(screen.getByLabelText('Stage name'), 'submitEditing', { nativeEvent: {} });
  await screen.findByRole('row', { name: /Outer walls/ });
  expect(await owner.get(`/stages/${stages[1].id}`)).toMatchObject({ name: 'Outer walls' });
});
