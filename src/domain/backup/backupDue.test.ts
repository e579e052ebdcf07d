import { getDaysAgo } from '../../../test/factories';
import { isBackupDue } from './backupDue';

test.each([
  { backupAge: 30, changeAge: 1, isDue: true },
  { backupAge: 29, changeAge: 28, isDue: false },
  { backupAge: 400, changeAge: null, isDue: false },
  { backupAge: null, changeAge: 30, isDue: true },
  { backupAge: null, changeAge: 29, isDue: false },
  { backupAge: null, changeAge: null, isDue: false },
])(
  'backup age $backupAge and change age $changeAge give $isDue',
  ({ backupAge, changeAge, isDue }) => {
    const settings = {
      lastBackupAt: backupAge && getDaysAgo(backupAge),
      unsavedChangesSince: changeAge && getDaysAgo(changeAge),
    };

    expect(isBackupDue(settings, '2026-10-15')).toBe(isDue);
  },
);
