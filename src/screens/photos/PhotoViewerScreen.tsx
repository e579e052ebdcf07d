import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { PhotoCaptionBar } from '../../components/photos/PhotoCaptionBar';
import { PhotoPager } from '../../components/photos/PhotoPager';
import type { Photo } from '../../domain/records/photo';
import { useDeletePhoto, usePhotos } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../navigation/types';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, photoId } = route.params;
  return (
    <QueryScreen title={t('photos.viewer.title')} query={usePhotos(batchId)}>
      {photos => <PhotoViewer photos={photos} initialPhotoId={photoId} />}
    </QueryScreen>
  );
}

interface PhotoViewerProps {
  photos: Photo[];
  initialPhotoId: string;
}

function PhotoViewer({ photos, initialPhotoId }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePhoto = useDeletePhoto();
  const [selectedId, setSelectedId] = useState<string | undefined>(initialPhotoId);
  // The id follows a backdated photo. Once that photo is deleted, its last index applies.
  const [lastIndex, setLastIndex] = useState(0);
  const selectedIndex = photos.findIndex(({ id }) => id === selectedId);
  if (selectedIndex >= 0 && selectedIndex !== lastIndex) setLastIndex(selectedIndex);
  const index = selectedIndex >= 0 ? selectedIndex : Math.min(lastIndex, photos.length - 1);
  const photo = photos[index];

  if (!photo) {
    return (
      <Screen header={<ScreenHeader title={t('photos.viewer.title')} isModal />}>
        <EmptyState
          icon="camera-outline"
          title={t('photos.emptyTitle')}
          message={t('photos.emptyMessage')}
        />
      </Screen>
    );
  }

  const selectIndex = (nextIndex: number): void => setSelectedId(photos[nextIndex]?.id);

  async function confirmDeletion(deletedPhoto: Photo): Promise<void> {
    // Undo then shows the restored photo.
    setSelectedId(deletedPhoto.id);
    if ((await deletePhoto(deletedPhoto)) && photos.length === 1) navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('photos.viewer.position', { number: index + 1, total: photos.length })}
          isModal
        >
          <IconButton
            icon="trash-outline"
            label={t('photos.viewer.delete')}
            onPress={() => void confirmDeletion(photo)}
          />
        </ScreenHeader>
      }
    >
      <PhotoPager photos={photos} currentPhoto={photo} onIndexChange={selectIndex} />
      <PhotoCaptionBar
        photo={photo}
        hasPrevious={index > 0}
        hasNext={index < photos.length - 1}
        onStep={step => selectIndex(index + step)}
      />
    </Screen>
  );
}
