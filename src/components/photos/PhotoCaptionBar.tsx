import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { Photo } from '../../domain/records/photo';
import { useBottomInset } from '../../hooks/useBottomInsets';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface PhotoCaptionBarProps {
  photo: Photo;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

/** The caption, which opens the photo's form, between the Previous and Next buttons. */
export function PhotoCaptionBar({
  photo: { id, batchId, caption, takenAt },
  hasPrevious,
  hasNext,
  onStep,
}: PhotoCaptionBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();

  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <IconButton
        variant="outlined"
        icon="chevron-back"
        label={t('photos.viewer.previous')}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Touchable
        accessibilityHint={t('photos.viewer.editHint')}
        onPress={() => navigation.navigate('PhotoForm', { batchId, photoId: id })}
        style={styles.caption}
      >
        <AppText
          variant="bodyStrong"
          color={caption ? 'text' : 'accent'}
          isCentered
          numberOfLines={3}
        >
          {caption || t('photos.viewer.addCaption')}
        </AppText>
        <View style={styles.date}>
          <AppText variant="caption" color="textSecondary" isCentered style={styles.dateText}>
            {formatDateTime(takenAt)}
          </AppText>
          <Icon name="pencil" size={13} color={colors.accent} />
        </View>
      </Touchable>
      <IconButton
        variant="outlined"
        icon="chevron-forward"
        label={t('photos.viewer.next')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  // Fits a two-line caption, so that the photo keeps its position from one page to the next.
  caption: { flex: 1, minHeight: 64, justifyContent: 'center', gap: 2 },
  date: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  dateText: { flexShrink: 1 },
});
