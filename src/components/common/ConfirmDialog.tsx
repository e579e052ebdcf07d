import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import type { ConfirmOptions } from '../../context/DialogContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';

interface ConfirmDialogProps extends ConfirmOptions, OverlayProps {
  onConfirm(): void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...overlayProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay {...overlayProps} placement="center">
      <View style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.text}>
          <AppText variant="section" role="heading" isCentered>
            {overlayProps.title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button
            variant="neutral"
            label={cancelLabel ?? t('common.actions.cancel')}
            onPress={overlayProps.onRequestClose}
          />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    padding: spacing.xxl,
    backgroundColor: colors.card,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { gap: spacing.sm },
  actions: { gap: spacing.sm, paddingTop: spacing.xxl },
});
