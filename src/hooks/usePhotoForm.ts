import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useShowToast } from '../context/ToastContext';
import { upsertPhoto } from '../database/photoRepository';
import type { Photo } from '../domain/records/photo';
import { useFieldSchemas } from './useFieldSchemas';
import { useJournalMutation } from './useJournalMutation';
import { useRecordForm, type RecordForm } from './useRecordForm';

type PhotoFormValues = Record<'caption' | 'takenAt', string>;
type PhotoDetails = Pick<Photo, 'caption' | 'takenAt'>;

export function usePhotoForm(photo: Photo): RecordForm<PhotoFormValues, PhotoDetails> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const fields = useFieldSchemas();
  const savePhoto = useJournalMutation(
    ({ database }, editedPhoto: Photo) => upsertPhoto(database, editedPhoto),
    () => photo.batchId,
  );

  return useRecordForm<PhotoFormValues, PhotoDetails>({
    schema: z.object({ caption: fields.optionalText, takenAt: fields.pastDateTime }),
    defaultValues: { caption: photo.caption ?? '', takenAt: photo.takenAt },
    onSave: async ({ caption, takenAt }, isChanged) => {
      await savePhoto({
        ...photo,
        takenAt,
        caption: isChanged('caption') ? caption : photo.caption,
      });
      showToast({ message: t('photos.form.saved') });
    },
  });
}
