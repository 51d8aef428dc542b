import {
  API_URL,
  chooseCsvFile,
  expect,
  getDemoUser,
  openManageSection,
  pressButton,
  test,
} from '../support';
import { holdRequests } from '../support/held-requests';

const TEAM_CSV = `Email;Name;Employee number;Sites;Phone
ana.ruiz@example.com;Ana Ruiz;0140;North Clinic;
bilal@example.com;Bilal Chaudhry;0141;Riverside Depot|North Clinic;
maya@example.com;;;Head Office;
greta@example.com;Greta Lindholm-Fernández de Córdoba;0142;;`;
const INVALID_CSV = `email,name,sites
ana.ruiz.example.com,Ana Ruiz,
bilal@example.com,Bilal Chaudhry,South Clinic
bilal@example.com,Bilal Chaudhry,`;
const SITES_CSV = `name,address,lat,lon
South Clinic,"Calle de Embajadores 80, Madrid",40.4033,-3.7013
Head Office,"Calle de Goya 15, Madrid",40.4254,-3.6874`;

test('import', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('manager'));
  const removeFile = () => pressButton(page, t('imports.removeFile'));

  async function captureResult(name: string, content: string | Buffer, expectedText: string) {
    await chooseCsvFile(page, t, 'March 2027.csv', content);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(page, name);
  }

  await openManageSection(page, t, 'sites');
  await pressButton(page, t('sites.import'));
  await captureScreen(page, 'sites-guide');
  await captureResult('sites-preview', SITES_CSV, 'South Clinic');

  await removeFile();
  await page.getByRole('tab', { name: t('imports.members.tab') }).click();
  await captureScreen(page, 'people-guide');
  await captureResult('people-preview', TEAM_CSV, 'Ana Ruiz');
  await removeFile();
  await captureResult('row-errors', INVALID_CSV, t('imports.errorsMessage'));
  await captureResult('unchanged', 'email\nmaya@example.com', t('imports.allUnchanged'));
  await captureResult('file-refused', Buffer.from(TEAM_CSV, 'latin1'), 'UTF-8');

  await holdRequests(page, `${API_URL}/imports/**`);
  await captureResult('checking', TEAM_CSV, t('imports.checking'));
});
