import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { BatchHistory } from '../../domain/history/batchHistory';
import type { Photo } from '../../domain/records/photo';
import { useFormatter } from '../../hooks/useFormatter';
import { usePhotoName } from '../../hooks/usePhotoName';
import { usePhotos } from '../../hooks/usePhotos';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { PagedItems } from '../common/PagedItems';
import { QueryView } from '../common/QueryView';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';

const PAGE_SIZE = 24;

export function PhotosTab({ history }: { history: BatchHistory }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={usePhotos(history.batch.id)}>
      {photos =>
        photos.length === 0 ? (
          <EmptyState
            icon="camera-outline"
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
          />
        ) : (
          <PagedItems items={photos} pageSize={PAGE_SIZE} showMoreLabel={t('photos.showMore')}>
            {visiblePhotos => (
              <View style={styles.grid}>
                {visiblePhotos.map(photo => (
                  <PhotoTile key={photo.id} photo={photo} />
                ))}
              </View>
            )}
          </PagedItems>
        )
      }
    </QueryView>
  );
}

function PhotoTile({ photo }: { photo: Photo }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  return (
    <Touchable
      aria-label={usePhotoName(photo)}
      onPress={() =>
        navigation.navigate('PhotoViewer', { batchId: photo.batchId, photoId: photo.id })
      }
      style={styles.tile}
    >
      <PhotoThumbnail photo={photo} style={styles.thumbnail} />
      {photo.caption ? (
        <AppText variant="badge" numberOfLines={1}>
          {photo.caption}
        </AppText>
      ) : null}
      <AppText variant="micro" color="textSecondary" numberOfLines={1}>
        {formatDate(photo.takenAt)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
    paddingTop: spacing.md,
  },
  tile: { width: '33.3%', paddingHorizontal: spacing.xs },
  thumbnail: { marginBottom: 6 },
});
