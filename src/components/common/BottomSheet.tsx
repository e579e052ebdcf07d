import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, SCREEN_GUTTER, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInsets';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';

interface BottomSheetProps extends OverlayProps {
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

export function BottomSheet({ footer, children, ...overlayProps }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <Overlay {...overlayProps} placement="bottom">
      <View style={[styles.sheet, { paddingBottom: bottomInset }]}>
        <View style={styles.header}>
          <AppText variant="section" role="heading" style={styles.title}>
            {overlayProps.title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.actions.close')}
            color={colors.textSecondary}
            onPress={overlayProps.onRequestClose}
          />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
});
