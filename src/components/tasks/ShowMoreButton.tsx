import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

export const PAGE_SIZE = 30;

interface ShowMoreButtonProps {
  hiddenCount: number;
  /** Reveals up to PAGE_SIZE more items. */
  onPress(): void;
}

export function ShowMoreButton({ hiddenCount, onPress }: ShowMoreButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (hiddenCount <= 0) return null;
  return (
    <Button
      variant="link"
      isCompact
      icon="chevron-down"
      label={t('tasks.showMore', { count: Math.min(hiddenCount, PAGE_SIZE) })}
      onPress={onPress}
    />
  );
}
