/** What every form promises, shown on the stage sheet: nothing typed is lost, and nothing is stored twice. */
import { screen } from '@testing-library/react-native';
import { answerDialog, buildFirm, see, seeNo, setUpApp, tap, type } from './support';

const app = setUpApp();

async function fillNewStage() {
  const firm = await buildFirm(app.url);
  await app.open(firm.owner);
  await tap('Projects', 'tab');
  await tap(/Mill Lane/);
  await tap('Stages', 'tab');
  await tap('New stage');
  await type('Stage name', 'Roof');
  await type('Contract value', '1.250,50');
  await type('Budget', '900');
  const roofs = async () =>
    (await firm.owner.all(`/stages?projectId=${firm.project.id}`)).slice(firm.stages.length);
  return { roofs };
}

const sheetCloses = () => seeNo('Stage name');

test('bad input is named at its field, and the rest stays', async () => {
  const { roofs } = await fillNewStage();
  await type('Budget', '1.234');
  await tap('Save');
  await see(/This can mean two amounts/);
  expect(screen.getByLabelText('Contract value')).toHaveDisplayValue('1.250,50');
  expect(await roofs()).toEqual([]);

  await type('Budget', '1,234');
  await tap('Save');
  await sheetCloses();
  expect(await roofs()).toMatchObject([{ name: 'Roof', contractValue: '1250.50', budget: '1234.00' }]);
});

test('a save whose answer is lost, corrected and sent again, stores one record with the correction', async () => {
  const { roofs } = await fillNewStage();
  await app.setFault({ dropAnswer: true, only: 'POST /stages', times: 1 });
  await tap('Save');
  await see(/This needs a connection/);

  await type('Budget', '950');
  await tap('Save');
  await sheetCloses();
  expect(await roofs()).toMatchObject([{ name: 'Roof', budget: '950.00' }]);
});

test('closing a sheet asks before it throws typing away', async () => {
  await fillNewStage();
  await tap('Close');
  await answerDialog('Keep editing');
  expect(screen.getByLabelText('Stage name')).toHaveDisplayValue('Roof');

  await tap('Close');
  await answerDialog('Discard');
  await sheetCloses();
});
