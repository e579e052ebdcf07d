import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { BackupNudge } from '../../components/more/BackupNudge';
import { ProRows } from '../../components/pro/ProRows';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units, formatRelativeDate } = useFormatter();
  const { lastBackupAt, isDue } = useBackupStatus();

  return (
    <Screen hasTabBar header={<TabHeader title={t('common.tabs.More')} />}>
      <RowGroup>
        <ListRow
          icon="calculator-outline"
          title={t('more.calculators.title')}
          description={t('more.calculators.description')}
          onPress={() => navigation.navigate('Calculators')}
        />
      </RowGroup>
      <SectionHeader title={t('more.sections.journal')} />
      {isDue && <BackupNudge lastBackupAt={lastBackupAt} />}
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title={t('backup.title')}
          description={
            lastBackupAt
              ? t('more.lastBackup', { date: formatRelativeDate(lastBackupAt) })
              : t('backup.status.never')
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="options-outline"
          title={t('settings.title')}
          description={joinCaption(
            t(`common.gravityUnits.${units.gravityUnit}`),
            t(`common.units.${units.tempUnit}`),
            t(`common.units.${units.volumeUnit}`),
            t(`common.units.${units.weightUnit}`),
          )}
          onPress={() => navigation.navigate('Units')}
        />
      </RowGroup>
      <SectionHeader title={t('more.sections.app')} />
      <ProRows />
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          title={t('more.about.title')}
          description={t('more.about.description')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
