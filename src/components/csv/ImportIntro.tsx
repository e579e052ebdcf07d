import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, wineColors } from '../../constants/theme';
import { MAX_CSV_MEGABYTES } from '../../domain/csv/csvTypes';
import type { Batch } from '../../domain/records/batch';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SpreadsheetIllustration } from './SpreadsheetIllustration';

const FEATURES = [
  { key: 'loggers', icon: 'pulse' },
  { key: 'own', icon: 'grid-outline' },
  { key: 'repeat', icon: 'shield-checkmark-outline' },
] as const;

export function ImportIntro({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.hero}>
        <SpreadsheetIllustration color={wineColors[batch.style]} />
        <AppText variant="heading" role="heading" isCentered style={styles.title}>
          {t('csv.intro.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('csv.intro.message', { name: batch.name, limit: MAX_CSV_MEGABYTES })}
        </AppText>
      </View>
      <RowGroup>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`csv.intro.${key}Title`)}
            description={t(`csv.intro.${key}Message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { paddingTop: spacing.lg },
});
