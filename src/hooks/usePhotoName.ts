import { useTranslation } from 'react-i18next';
import type { Photo } from '../domain/records/photo';
import { useFormatter } from './useFormatter';

/** The accessible name of `photo`: its caption and its date. */
export function usePhotoName({ caption, takenAt }: Photo): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return t('photos.name', { caption: caption || t('photos.untitled'), date: formatDate(takenAt) });
}
