import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogContext';
import { MAX_SELECTION_COUNT, useAddPhotos } from '../../hooks/useAddPhotos';
import { Button } from '../common/Button';

export function AddPhotoButton({ batchId }: { batchId: string }): ReactElement {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { importPhotos, isImporting } = useAddPhotos(batchId);

  function chooseSource(): void {
    showMenu({
      title: t('photos.add.button'),
      actions: [
        {
          label: t('photos.add.camera'),
          icon: 'camera-outline',
          onPress: () => void importPhotos('camera'),
        },
        {
          label: t('photos.add.library'),
          description: t('photos.add.libraryDescription', { max: MAX_SELECTION_COUNT }),
          icon: 'images-outline',
          onPress: () => void importPhotos('library'),
        },
      ],
    });
  }

  return (
    <Button icon="add" label={t('photos.add.button')} isBusy={isImporting} onPress={chooseSource} />
  );
}
