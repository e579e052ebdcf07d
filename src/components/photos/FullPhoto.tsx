import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER } from '../../constants/theme';
import type { Photo } from '../../domain/records/photo';
import { usePhotoName } from '../../hooks/usePhotoName';
import { usePhotoUri } from '../../hooks/usePhotos';
import { EmptyState } from '../common/EmptyState';

/** The whole image, fitted to its parent, or an explanation when its file cannot be shown. */
export function FullPhoto({ photo }: { photo: Photo }): ReactElement | null {
  const { t } = useTranslation();
  const name = usePhotoName(photo);
  const { data: uri, isPending } = usePhotoUri(photo, 'full');
  const [undecodableUri, setUndecodableUri] = useState<string>();

  if (isPending) return null;
  if (!uri || uri === undecodableUri) {
    return (
      <View style={styles.missing}>
        <EmptyState
          icon="image-outline"
          tone="neutral"
          title={t('photos.viewer.missingTitle')}
          message={t('photos.viewer.missingMessage')}
        />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={name} style={styles.fill}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        onError={() => setUndecodableUri(uri)}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'none' },
  missing: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
});
