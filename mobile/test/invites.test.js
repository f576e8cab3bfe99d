/** Making an invite on a phone, and passing it on. */
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildFirm, see, seeNo, setUpApp, tap, type } from './support';

const app = setUpApp();

async function openInviteForm(owner) {
  await app.open(owner);
  await tap('Settings', 'tab');
  await tap(/^Team/);
  await tap('Invite someone');
  await type('Email', 'Ana@example.test');
}

test('an invite names a site, and its link goes to the share sheet, also later', async () => {
  const { owner, project } = await buildFirm(app.url);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openInviteForm(owner);
  await tap('Mill Lane', 'checkbox');
  await tap('Create code');
  await tap('Share invite');
  const [{ code, projectIds }] = await owner.all('/invites?status=open');
  expect(projectIds).toEqual([project.id]);
  const message = `Join Test Builders on Site Tracking:\n${app.url}/app/join#${code}\nInvite code: ${code}`;
  expect(share.mock.calls).toEqual([[{ message }]]);
  await see(/^This link opens only on this computer/);

  await tap('Close');
  await tap('Show link and QR code');
  await screen.findByRole('img', { name: /^QR code/ });
  await tap('Share invite');
  expect(share.mock.calls).toEqual([[{ message }], [{ message }]]);
});

test('a second invite says that it replaces the first, and a manager’s takes no sites', async () => {
  const { owner } = await buildFirm(app.url);
  await owner.post('/invites', { email: 'ana@example.test', role: 'field' });
  await openInviteForm(owner);
  await see(/^This address has an open invite/);
  await tap('Mill Lane', 'checkbox');
  await tap('Manager', 'radio');
  await seeNo(/^They can report on the ticked ones/);
  await tap('Create code');
  await see('Share invite');
  expect(await owner.all('/invites?status=open')).toMatchObject([{ role: 'manager', projectIds: [] }]);
});
