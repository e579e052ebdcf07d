import { screen } from '@testing-library/react-native';
import { dependencies, version } from '../../package.json';
import licenseNotices from '../../src/data/licenseNotices.json';
import { loadSettingsStore } from '../../src/services/settingsStore';
import { getDaysAgo, NOW } from '../factories';
import { US_LOCALE } from '../fakeDevice';
import { enterText, pressButton, pressRadio, pressTab, renderApp } from '../renderApp';

async function openMore(options = {}) {
  const services = await renderApp(options);
  await pressTab('More');
  return services;
}

async function readStoredSettings({ keyValueStore }) {
  return (await loadSettingsStore(keyValueStore, 'GB')).getSettings();
}

async function createBatch() {
  await pressButton('New batch');
  await enterText('Name', 'Damson');
  await pressButton('Save batch');
  await screen.findByRole('heading', { name: 'Damson' });
}

test('the rows follow the specified order', async () => {
  const titles = [
    'Calculators',
    'Backup & Restore',
    'Units',
    'Upgrade to Pro',
    'Restore purchase',
    'About',
  ];
  await openMore();

  const rows = screen.getAllByText(new RegExp(`^(${titles.join('|')})$`));

  expect(rows.map(row => row.props.children)).toEqual(titles);
});

test('the Units row shows the current units', async () => {
  await openMore({ locale: US_LOCALE });

  expect(screen.getByText('SG · °F · US gal · oz')).toBeOnTheScreen();
});

describe('the backup nudge', () => {
  const settings = { lastBackupAt: getDaysAgo(31), unsavedChangesSince: getDaysAgo(2) };

  test('appears 30 days after a backup when the journal has changed', async () => {
    await openMore({ settings });

    expect(screen.getByText(/Your last backup is 31 days old/)).toBeOnTheScreen();
  });

  test('disappears after a backup', async () => {
    await openMore({ settings });

    await pressButton('Back up now');
    await pressButton('Save backup');
    await screen.findByText('Backup saved');
    await pressButton('Back');

    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('unsavedChangesSince', () => {
  test('is set by the first journal change', async () => {
    const services = await renderApp();

    await createBatch();

    expect((await readStoredSettings(services)).unsavedChangesSince).toBe(NOW);
  });

  test('is kept by a later journal change', async () => {
    const services = await renderApp({ settings: { unsavedChangesSince: getDaysAgo(5) } });

    await createBatch();

    expect((await readStoredSettings(services)).unsavedChangesSince).toBe(getDaysAgo(5));
  });

  test('is not set by a change of units', async () => {
    const services = await openMore();

    await pressButton(/Units/);
    await pressRadio('°F');

    expect(await readStoredSettings(services)).toMatchObject({
      tempUnit: 'F',
      unsavedChangesSince: null,
    });
  });
});

describe('About', () => {
  test('shows the version and the privacy statement', async () => {
    await openMore();

    await pressButton(/About/);

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText('Demijohn collects no data')).toBeOnTheScreen();
  });

  test('shows the text of a licence', async () => {
    await openMore();

    await pressButton(/About/);
    await pressButton(/Licences/);
    await pressButton(/^Inter\b/);

    expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  test('every dependency has a licence notice', () => {
    const names = licenseNotices.notices.map(notice => notice.name);

    expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  });
});
