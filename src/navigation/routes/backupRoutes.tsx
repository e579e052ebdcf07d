import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type BackupParamList = {
  Backup: undefined;
  About: undefined;
};

export const backupRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
