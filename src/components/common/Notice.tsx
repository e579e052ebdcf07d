import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { applyAlpha, radius, spacing, toneColors, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'information-circle',
  danger: 'alert-circle',
};

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
}

/** A tinted note. Children, such as a button, appear under the message. */
export function Notice({ message, title, tone = 'warning', children }: NoticeProps): ReactElement {
  const color = toneColors[tone];
  return (
    <View style={[styles.notice, { backgroundColor: applyAlpha(color, 0.11) }]}>
      <Icon name={ICONS[tone]} size={18} color={color} />
      <View style={styles.content}>
        {title && (
          <AppText variant="label" style={{ color }}>
            {title}
          </AppText>
        )}
        <AppText
          variant="caption"
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
  content: { flex: 1, gap: spacing.xs },
});
