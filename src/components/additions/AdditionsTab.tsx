import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../constants/additionCategories';
import { getAmountDigitCount } from '../../domain/additions/amounts';
import type { BatchHistory } from '../../domain/history/batchHistory';
import type { Addition } from '../../domain/records/addition';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { EmptyState } from '../common/EmptyState';
import { EntryRow } from '../common/EntryRow';
import { IconTile } from '../common/IconTile';
import { PagedItems } from '../common/PagedItems';

const PAGE_SIZE = 25;

export function AdditionsTab({ history }: { history: BatchHistory }): ReactElement {
  const { t } = useTranslation();
  if (history.additions.length === 0) {
    return (
      <EmptyState
        icon="beaker-outline"
        title={t('additions.emptyTitle')}
        message={t('additions.emptyMessage')}
      />
    );
  }
  return (
    <PagedItems
      items={[...history.additions].reverse()}
      pageSize={PAGE_SIZE}
      showMoreLabel={t('additions.showMore')}
    >
      {additions =>
        additions.map(addition => <AdditionRow key={addition.id} addition={addition} />)
      }
    </PagedItems>
  );
}

function AdditionRow({ addition }: { addition: Addition }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatDateTime } = useFormatter();
  const { id, batchId, amount, abvPercent } = addition;
  const category = addition.category ?? 'other';

  return (
    <EntryRow
      leading={<IconTile {...CATEGORY_ICONS[category]} />}
      title={addition.ingredient}
      description={joinCaption(
        formatDateTime(addition.addedAt),
        abvPercent !== null && t('additions.spiritAbv', { abv: formatNumber(abvPercent, 1) }),
        addition.note,
      )}
      figure={t('additions.amount', {
        amount: formatNumber(amount, getAmountDigitCount(amount)),
        unit: t(`common.units.${addition.unit}`),
      })}
      figureCaption={category === 'other' ? undefined : t(`additions.categories.${category}`)}
      onPress={() => navigation.navigate('AdditionForm', { batchId, additionId: id })}
    />
  );
}
