import type { ReactElement } from 'react';
import type { GuideId } from '../../domain/contentIds';
import type { ChecklistId } from '../../domain/learn/content';
import { ChecklistScreen } from '../../screens/learn/ChecklistScreen';
import { GlossaryScreen } from '../../screens/learn/GlossaryScreen';
import { GuideScreen } from '../../screens/learn/GuideScreen';
import { GuidesScreen } from '../../screens/learn/GuidesScreen';
import { Stack } from '../stack';

export type LearnParamList = {
  Guides: undefined;
  Guide: { guideId: GuideId };
  Checklist: { checklistId: ChecklistId };
  Glossary: undefined;
};

export const learnRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Guides" component={GuidesScreen} />
    <Stack.Screen name="Guide" component={GuideScreen} />
    <Stack.Screen name="Checklist" component={ChecklistScreen} />
    <Stack.Screen name="Glossary" component={GlossaryScreen} />
  </Stack.Group>
);
