import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type ProParamList = {
  /** `next` is what the user was doing when the free limit stopped them. */
  Upgrade:
    | {
        next?:
          { type: 'newBatch'; sourceBatchId?: string } | { type: 'reactivate'; batchId: string };
      }
    | undefined;
};

export const proRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
