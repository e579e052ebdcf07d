import type { ReactElement } from 'react';
import type { Addition } from '../../domain/records/addition';
import { AdditionFormScreen } from '../../screens/additions/AdditionFormScreen';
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
};

export const entryRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="AdditionForm" component={AdditionFormScreen} options={FORM_OPTIONS} />
  </Stack.Group>
);
