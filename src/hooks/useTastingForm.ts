import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { tastingNoteSchema, type TastingNote } from '../domain/records/tastingNote';
import { useFieldSchemas } from './useFieldSchemas';
import { useRecordForm, type RecordForm } from './useRecordForm';
import { useTastingNoteMutations, type TastingFormSource } from './useTastingNotes';

type TextFieldName = 'appearance' | 'aroma' | 'palate' | 'notes';

type TastingFormValues = Record<TextFieldName | 'tastedAt', string> & {
  score: number | null;
};
type TastingDetails = Omit<TastingNote, 'id' | 'batchId'>;

export function useTastingForm({
  batch,
  note,
}: TastingFormSource): RecordForm<TastingFormValues, TastingDetails> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const { saveEntry } = useTastingNoteMutations();

  return useRecordForm<TastingFormValues, TastingDetails>({
    schema: z.object({
      tastedAt: fields.pastDateTime,
      score: tastingNoteSchema.shape.score.unwrap(),
      appearance: fields.optionalText,
      aroma: fields.optionalText,
      palate: fields.optionalText,
      notes: fields.optionalText,
    }),
    defaultValues: {
      tastedAt: note?.tastedAt ?? clock.getNow().toISOString(),
      score: note?.score ?? null,
      appearance: note?.appearance ?? '',
      aroma: note?.aroma ?? '',
      palate: note?.palate ?? '',
      notes: note?.notes ?? '',
    },
    onSave: async (details, isChanged) => {
      const { tastedAt, ...content } = details;
      if (!note && !Object.values(content).some(Boolean)) {
        // No single field is at fault, and a toast is visible at any scroll position.
        showToast({ message: t('tasting.form.contentRequired'), isError: true });
        return 'keepOpen';
      }
      const pickText = (name: TextFieldName): string | null =>
        note && !isChanged(name) ? note[name] : details[name];
      await saveEntry({
        ...details,
        id: note?.id ?? createUuid(),
        batchId: batch.id,
        appearance: pickText('appearance'),
        aroma: pickText('aroma'),
        palate: pickText('palate'),
        notes: pickText('notes'),
      });
      showToast({ message: t('tasting.saved') });
      return undefined;
    },
  });
}
