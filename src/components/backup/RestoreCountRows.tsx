import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { RestoreSummary } from '../../domain/backup/restorePlan';
import { RECORD_TYPES } from '../../domain/records/journalRecords';
import { useTextRelativeSize } from '../../hooks/useTextRelativeSize';
import { joinCaption } from '../../i18n/formatter';
import { Badge } from '../common/Badge';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Under this width, in points at the default text size, the badge's count joins the caption. */
const MIN_WIDTH_FOR_BADGE = 360;

const ROW_TYPES = [...RECORD_TYPES, 'images'] as const;

const ICONS: Record<(typeof ROW_TYPES)[number], IconName> = {
  batches: 'demijohn-outline',
  readings: 'analytics-outline',
  additions: 'add-circle-outline',
  tastingNotes: 'wine-outline',
  photos: 'camera-outline',
  tasks: 'checkmark-circle-outline',
  bottleLots: 'bottle-outline',
  labelSettings: 'pricetag-outline',
  cellarOperations: 'swap-vertical-outline',
  labTests: 'flask-outline',
  images: 'images-outline',
};

/** One row for each type that the backup contains. */
export function RestoreCountRows({ counts }: Pick<RestoreSummary, 'counts'>): ReactElement | null {
  const { t } = useTranslation();
  const { width } = useTextRelativeSize();
  const hasBadge = width >= MIN_WIDTH_FOR_BADGE;
  const rows = ROW_TYPES.map(type => ({ type, ...counts[type] })).filter(
    ({ toAdd, existing, invalid }) => toAdd + existing + invalid > 0,
  );
  if (rows.length === 0) return null;

  return (
    <RowGroup>
      {rows.map(({ type, toAdd, existing, invalid }) => {
        const title = t(`backup.types.${type}`);
        const toAddText = t('backup.review.toAddCount', { number: toAdd });
        const description = joinCaption(
          t('backup.review.existingCount', { number: existing }),
          invalid > 0 && t('backup.review.invalidCount', { number: invalid }),
        );
        return (
          <View
            key={type}
            accessible
            role="group"
            aria-label={`${title}, ${toAddText}, ${description}`}
          >
            <ListRow
              icon={ICONS[type]}
              title={title}
              description={hasBadge ? description : joinCaption(toAddText, description)}
              trailing={
                hasBadge && <Badge label={toAddText} tone={toAdd > 0 ? 'success' : 'neutral'} />
              }
            />
          </View>
        );
      })}
    </RowGroup>
  );
}
