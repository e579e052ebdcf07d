import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import type { BatchHistory } from '../../domain/history/batchHistory';
import type { OperationKind } from '../../domain/records/cellarOperation';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EntryRow } from '../common/EntryRow';
import { IconTile } from '../common/IconTile';
import { PagedItems } from '../common/PagedItems';
import { SectionHeader } from '../common/SectionHeader';

const PAGE_SIZE = 10;

const OPERATION_ICONS: Record<OperationKind, IconName> = {
  pressing: 'funnel-outline',
  racking: 'swap-vertical',
  topping: 'water-outline',
  mlfStart: 'play-outline',
  mlfEnd: 'flag-outline',
};

/** A batch's cellar operations, latest first, and the buttons that log one. */
export function OperationSection({ history }: { history: BatchHistory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatVolume } = useFormatter();
  const { operations } = history;
  const batchId = history.batch.id;

  return (
    <>
      <SectionHeader title={t('tasks.operations.section')} />
      {operations.length === 0 && (
        <AppText color="textSecondary">{t('tasks.operations.empty')}</AppText>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isCompact
          icon={OPERATION_ICONS.racking}
          label={t('tasks.operations.logRacking')}
          onPress={() => navigation.navigate('OperationForm', { batchId, kind: 'racking' })}
          style={styles.button}
        />
        <Button
          variant="neutral"
          isCompact
          label={t('tasks.operations.logOther')}
          onPress={() =>
            navigation.navigate('OperationForm', {
              batchId,
              kind: operations.length === 0 ? 'pressing' : 'topping',
            })
          }
          style={styles.button}
        />
      </View>
      <PagedItems
        items={[...operations].reverse()}
        pageSize={PAGE_SIZE}
        showMoreLabel={t('tasks.operations.showMore')}
      >
        {visibleOperations =>
          visibleOperations.map(({ id, kind, performedAt, volumeAfterL, note }) => (
            <EntryRow
              key={id}
              leading={<IconTile name={OPERATION_ICONS[kind]} />}
              title={t(`tasks.operations.kinds.${kind}`)}
              description={joinCaption(formatDate(performedAt), note)}
              figure={volumeAfterL === null ? undefined : formatVolume(volumeAfterL)}
              figureCaption={t('tasks.operations.volumeCaption')}
              onPress={() => navigation.navigate('OperationForm', { batchId, operationId: id })}
            />
          ))
        }
      </PagedItems>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
