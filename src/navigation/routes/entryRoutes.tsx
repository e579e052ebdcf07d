import type { ReactElement } from 'react';
import type { Addition } from '../../domain/records/addition';
import { AdditionFormScreen } from '../../screens/additions/AdditionFormScreen';
import { PhotoFormScreen } from '../../screens/photos/PhotoFormScreen';
import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import { TastingFormScreen } from '../../screens/tasting/TastingFormScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type EntryParamList = {
  AdditionForm: {
    batchId: string;
    additionId?: string;
    prefill?: Partial<
      Pick<
        Addition,
        'ingredient' | 'amount' | 'unit' | 'category' | 'abvPercent' | 'note' | 'addedAt'
      >
    >;
  };
  TastingForm: { batchId: string; tastingNoteId?: string };
  PhotoViewer: { batchId: string; photoId: string };
  PhotoForm: { batchId: string; photoId: string };
};

export const entryRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="AdditionForm" component={AdditionFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="TastingForm" component={TastingFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="PhotoForm" component={PhotoFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // The iOS back swipe would compete with the swipe to the previous photo.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
  </Stack.Group>
);
