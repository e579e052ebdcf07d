import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupOutcome } from '../../hooks/useBackupFlow';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { BackupStatusCard } from './BackupStatusCard';
import { OutcomeNotice } from './OutcomeNotice';

const FACTS = [
  { key: 'contents', icon: 'document-text-outline' },
  { key: 'location', icon: 'cloud-upload-outline' },
  { key: 'restoring', icon: 'shield-checkmark-outline' },
] as const;

interface BackupOverviewProps {
  outcome?: BackupOutcome;
  onSave(): void;
  onRestore(): void;
}

export function BackupOverview({ outcome, onSave, onRestore }: BackupOverviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      footer={
        <>
          <Button icon="share-outline" label={t('backup.save')} onPress={onSave} />
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('backup.restore')}
            onPress={onRestore}
          />
        </>
      }
    >
      {outcome && <OutcomeNotice outcome={outcome} />}
      <BackupStatusCard />
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`backup.facts.${key}.title`)}
            description={t(`backup.facts.${key}.description`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
