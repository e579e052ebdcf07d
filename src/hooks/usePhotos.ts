import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { findPhoto, listPhotos } from '../database/photoRepository';
import type { Photo } from '../domain/records/photo';
import { removePhoto, restorePhoto } from '../services/photos';
import { findImageUri, findThumbnailUri } from '../services/photoUris';
import { createBatchKey } from './journalCache';
import { useJournalMutation } from './useJournalMutation';
import { useReportFailure } from './useReportFailure';
import { useShowUndoToast } from './useShowUndoToast';

export type PhotoVariant = 'full' | 'thumbnail';

/** A batch's photos, newest first. */
export function usePhotos(batchId: string): UseQueryResult<Photo[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'photos'),
    queryFn: () => listPhotos(database, batchId),
  });
}

/** The data is null when `photoId` names no photo. */
export function usePhoto(batchId: string, photoId: string): UseQueryResult<Photo | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: createBatchKey(batchId, 'photo', photoId),
    queryFn: () => findPhoto(database, photoId),
  });
}

/** The data is null when the image file is missing. */
export function usePhotoUri(
  { batchId, fileName }: Photo,
  variant: PhotoVariant,
): UseQueryResult<string | null> {
  const services = useServices();
  const findUri = variant === 'full' ? findImageUri : findThumbnailUri;
  return useQuery({
    queryKey: createBatchKey(batchId, 'photoUri', variant, fileName),
    queryFn: () => findUri(services, fileName),
  });
}

/** Returns a function that asks for confirmation and resolves to whether the photo was deleted. */
export function useDeletePhoto(): (photo: Photo) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const showUndoToast = useShowUndoToast();
  const reportFailure = useReportFailure();
  const remove = useJournalMutation(removePhoto, photo => photo.batchId);
  const restore = useJournalMutation(restorePhoto, photo => photo.batchId);

  return async photo => {
    const isConfirmed = await confirm({
      title: t('photos.delete.title'),
      message: t('photos.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await remove(photo);
    } catch {
      reportFailure();
      return false;
    }
    showUndoToast(t('photos.delete.done'), () => restore(photo));
    return true;
  };
}
