import type { ReactElement } from 'react';
import type { GuideId } from '../../domain/contentIds';
import { Stack } from '../stack';

export type LearnParamList = {
  Guide: { guideId: GuideId };
};

export const learnRoutes: ReactElement = <Stack.Group>{null}</Stack.Group>;
