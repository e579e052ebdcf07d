import { useEffect, type ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../../constants/theme';
import type { BackupOutcome } from '../../hooks/useBackupFlow';
import { Notice } from '../common/Notice';

export function OutcomeNotice({ outcome }: { outcome: BackupOutcome }): ReactElement {
  const { t } = useTranslation();
  const notice = describeOutcome(outcome, t);
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(notice.title), [notice.title]);
  return <Notice {...notice} />;
}

function describeOutcome(
  outcome: BackupOutcome,
  t: TFunction,
): { tone: Tone; title: string; message: string } {
  switch (outcome.type) {
    case 'saved': {
      const count = outcome.omittedImageCount;
      return {
        tone: count > 0 ? 'warning' : 'success',
        title: t('backup.saved.title'),
        message: count > 0 ? t('backup.saved.omittedImages', { count }) : t('backup.saved.message'),
      };
    }
    case 'restored': {
      const { recordTotals, counts } = outcome.summary;
      const invalidCount = recordTotals.invalid + counts.images.invalid;
      const sentences = [
        t('backup.restored.records', { count: recordTotals.toAdd }),
        counts.images.toAdd > 0 && t('backup.restored.images', { count: counts.images.toAdd }),
        invalidCount > 0 && t('backup.restored.skipped', { count: invalidCount }),
      ];
      return {
        tone: 'success',
        title: t('backup.restored.title'),
        message: sentences.filter(Boolean).join(' '),
      };
    }
    case 'failed':
      return {
        tone: 'danger',
        title: t(`backup.failures.${outcome.reason}.title`),
        message: t(`backup.failures.${outcome.reason}.message`),
      };
  }
}
