import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../../constants/theme';
import type { Photo } from '../../domain/records/photo';
import { usePhotoUri } from '../../hooks/usePhotos';
import { Icon } from '../common/Icon';

interface PhotoThumbnailProps {
  photo: Photo;
  /** The side length. Defaults to the parent's width. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A square, decorative image. The control that contains it carries the accessible name. */
export function PhotoThumbnail({ photo, size, style }: PhotoThumbnailProps): ReactElement {
  const { data: uri, isPending } = usePhotoUri(photo, 'thumbnail');
  const [undecodableUri, setUndecodableUri] = useState<string>();

  return (
    <View aria-hidden style={[styles.frame, { width: size ?? '100%' }, style]}>
      {uri && uri !== undecodableUri ? (
        <Image
          source={{ uri }}
          resizeMode="cover"
          resizeMethod="resize"
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        !isPending && <Icon name="image-outline" size={28} color={colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
});
