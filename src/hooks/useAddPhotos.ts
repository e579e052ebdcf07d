import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { ImageSource } from '../device/imagePicker';
import type { Photo } from '../domain/records/photo';
import { removeTemporaryFiles } from '../services/imageFiles';
import { addPhotos } from '../services/photos';
import { useImagePicker } from './useImagePicker';
import { useJournalMutation } from './useJournalMutation';

export const MAX_SELECTION_COUNT = 10;

export interface PhotoImport {
  /** Opens the picker and stores the result. It reports failures itself and never rejects. */
  importPhotos(source: ImageSource): Promise<void>;
  isImporting: boolean;
}

export function useAddPhotos(batchId: string): PhotoImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileSystem, haptics } = useServices();
  const { confirm } = useDialogs();
  const showToast = useShowToast();
  const pickImages = useImagePicker();
  const storePhotos = useJournalMutation(addPhotos, () => batchId);
  const [isImporting, setIsImporting] = useState(false);

  /** A camera shot exists only in its temporary file, so a failed write offers a retry. */
  async function storeWithRetry(sourcePaths: string[]): Promise<void> {
    try {
      announcePhotos(await storePhotos({ batchId, sourcePaths }));
    } catch {
      const shouldRetry = await confirm({
        title: t('photos.add.failedTitle', { count: sourcePaths.length }),
        message: t('photos.add.failedMessage'),
        confirmLabel: t('common.actions.retry'),
        cancelLabel: t('common.form.discard'),
      });
      if (shouldRetry) await storeWithRetry(sourcePaths);
    }
  }

  function announcePhotos(photos: Photo[]): void {
    const onlyPhoto = photos.length === 1 ? photos[0] : undefined;
    haptics.playLightImpact();
    showToast({
      message: t('photos.add.done', { count: photos.length }),
      action: onlyPhoto && {
        label: t('photos.viewer.addCaption'),
        onPress: () => navigation.navigate('PhotoForm', { batchId, photoId: onlyPhoto.id }),
      },
    });
  }

  async function importPhotos(source: ImageSource): Promise<void> {
    setIsImporting(true);
    const sourcePaths = await pickImages(source, MAX_SELECTION_COUNT);
    if (sourcePaths.length > 0) await storeWithRetry(sourcePaths);
    await removeTemporaryFiles(fileSystem, sourcePaths);
    setIsImporting(false);
  }

  return { importPhotos, isImporting };
}
