import type { ReactElement } from 'react';
import { BackupScreen } from '../../screens/backup/BackupScreen';
import { AboutScreen } from '../../screens/more/AboutScreen';
import { LicensesScreen } from '../../screens/more/LicensesScreen';
import { Stack } from '../stack';

export type BackupParamList = {
  Backup: undefined;
  About: undefined;
  Licenses: undefined;
};

export const backupRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </Stack.Group>
);
