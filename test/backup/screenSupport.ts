import { launchApp, pressButton, pressTab } from '../renderApp';

export async function openBackupScreen(services) {
  await launchApp(services);
  await pressTab('More');
  await pressButton(/Backup & Restore/);
  return services;
}

export async function pickBackup(services, content) {
  services.documents.documentToPick = { name: 'backup.json', content };
  await pressButton('Restore');
}
