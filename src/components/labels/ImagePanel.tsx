import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import type { Photo } from '../../domain/records/photo';
import type { LabelImage } from '../../hooks/useLabelImage';
import { usePhotos } from '../../hooks/usePhotos';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldFrame, FieldRow } from '../common/form/FieldFrame';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { Touchable } from '../common/Touchable';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

const THUMBNAIL_SIZE = 72;

export function ImagePanel({
  batchId,
  image,
}: {
  batchId: string;
  image: LabelImage;
}): ReactElement {
  const { t } = useTranslation();
  const photosQuery = usePhotos(batchId);

  return (
    <>
      {image.status === 'unreadable' && <Notice message={t('labels.image.unreadable')} />}
      <FieldRow>
        <Button
          variant="neutral"
          isCompact
          icon="images-outline"
          label={t('labels.image.library')}
          onPress={() => image.pickImage('library')}
        />
        <Button
          variant="neutral"
          isCompact
          icon="camera-outline"
          label={t('labels.image.camera')}
          onPress={() => image.pickImage('camera')}
        />
      </FieldRow>
      <FieldFrame label={t('labels.image.batchPhotos')}>
        <QueryView query={photosQuery}>
          {photos => <PhotoStrip photos={photos} onSelect={image.copyPhoto} />}
        </QueryView>
      </FieldFrame>
      {image.status === 'none' ? (
        <AppText variant="caption" color="textSecondary">
          {t('labels.image.hint')}
        </AppText>
      ) : (
        <Button
          variant="danger"
          isCompact
          label={t('labels.image.remove')}
          onPress={image.removeImage}
        />
      )}
    </>
  );
}

function PhotoStrip({
  photos,
  onSelect,
}: {
  photos: Photo[];
  onSelect(fileName: string): void;
}): ReactElement {
  const { t } = useTranslation();
  if (photos.length === 0) return <Notice tone="neutral" message={t('labels.image.noPhotos')} />;
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={photo => photo.id}
        contentContainerStyle={styles.stripContent}
        renderItem={({ item: photo, index }) => (
          <Touchable
            aria-label={
              photo.caption
                ? t('labels.image.useCaptionedPhoto', { caption: photo.caption })
                : t('labels.image.usePhoto', { number: index + 1 })
            }
            onPress={() => onSelect(photo.fileName)}
            style={styles.photo}
          >
            <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: THUMBNAIL_SIZE, marginHorizontal: -SCREEN_GUTTER },
  stripContent: { paddingHorizontal: SCREEN_GUTTER },
  photo: { marginRight: spacing.sm },
});
