import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CALCULATOR_DETAILS,
  CALCULATOR_STAGES,
} from '../../components/calculators/calculatorDetails';
import { Card, RowGroup } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Vessel } from '../../components/illustrations/Vessel';
import { spacing } from '../../constants/theme';
import { CALCULATOR_IDS } from '../../domain/contentIds';
import { useBatchHistory } from '../../hooks/useBatches';
import type { ScreenProps } from '../../navigation/types';

export function CalculatorListScreen({
  route,
  navigation,
}: ScreenProps<'Calculators'>): ReactElement {
  const { t } = useTranslation();
  const batchId = route.params?.batchId;
  // The list works without the batch. A calculator reports a batch that cannot be loaded.
  const batch = useBatchHistory(batchId).data?.batch;

  return (
    <Screen header={<ScreenHeader title={t('calculators.title')} />}>
      {batch && (
        <Card variant="tinted" style={styles.batch}>
          <ListRow
            leading={<Vessel wineStyle={batch.style} height={38} />}
            title={batch.name}
            description={t('calculators.batch.listHint')}
          />
        </Card>
      )}
      {CALCULATOR_STAGES.map(stage => (
        <View key={stage} style={styles.group}>
          <SectionHeader title={t(`calculators.stages.${stage}`)} />
          <RowGroup>
            {CALCULATOR_IDS.filter(id => CALCULATOR_DETAILS[id].stage === stage).map(
              calculatorId => (
                <ListRow
                  key={calculatorId}
                  icon={CALCULATOR_DETAILS[calculatorId].icon}
                  title={t(`calculators.${calculatorId}.title`)}
                  description={t(`calculators.${calculatorId}.description`)}
                  onPress={() => navigation.navigate('Calculator', { calculatorId, batchId })}
                />
              ),
            )}
          </RowGroup>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  batch: { paddingVertical: 0 },
  group: { gap: spacing.md },
});
