import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ABV_PER_SG } from '../../domain/gravity';
import type { AbvStep, AdjustedAbv } from '../../domain/history/abv';
import { calculateFirstToLatestAbv } from '../../domain/history/batchHistory';
import type { Reading } from '../../domain/records/reading';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';

interface AbvSheetProps {
  readings: Reading[];
  adjustedAbv: AdjustedAbv | null;
  isVisible: boolean;
  onRequestClose(): void;
}

/** Shows the working of both ABV figures. */
export function AbvSheet({ readings, adjustedAbv, ...sheetProps }: AbvSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatGravity, formatNumber, formatPercent } = useFormatter();
  const abv = calculateFirstToLatestAbv(readings);
  const formula = t('analysis.abv.formula', {
    first: formatGravity(readings[0]?.sg ?? 1, 'sg'),
    latest: formatGravity(readings.at(-1)?.sg ?? 1, 'sg'),
    factor: formatNumber(ABV_PER_SG, 2),
  });

  function describeStep(step: AbvStep): { title: string; description?: string } {
    if (step.kind === 'fermentation') {
      const range = { from: formatGravity(step.fromSg), to: formatGravity(step.toSg) };
      return {
        title: t(
          step.toSg < step.fromSg ? 'analysis.abv.fermented' : 'analysis.abv.drifted',
          range,
        ),
      };
    }
    const { ingredient, amount, unit, addedAt } = step.addition;
    return {
      title: t('analysis.abv.added', {
        ingredient,
        amount: formatNumber(amount, 2),
        unit: t(`common.units.${unit}`),
      }),
      description: formatDate(addedAt),
    };
  }

  const renderFigure = (percent: number | null): ReactElement => (
    <AppText variant="figure" color="accent" isTabular>
      {percent === null ? '–' : formatPercent(percent)}
    </AppText>
  );

  return (
    <BottomSheet title={t('analysis.abv.title')} {...sheetProps}>
      <RowGroup>
        <ListRow
          title={t('analysis.abv.firstToLatest')}
          description={abv === null ? t('analysis.abv.noFall') : formula}
          trailing={renderFigure(abv)}
        />
      </RowGroup>
      {adjustedAbv && (
        <RowGroup>
          <ListRow
            title={t('analysis.abv.adjusted')}
            description={t('analysis.abv.adjustedIntro')}
            trailing={renderFigure(adjustedAbv.abvPercent)}
          />
          {adjustedAbv.steps.map((step, index) => (
            <ListRow
              key={index}
              {...describeStep(step)}
              value={formatPercent(Math.max(0, step.abvPercent))}
            />
          ))}
        </RowGroup>
      )}
      <AppText variant="caption" color="textSecondary">
        {t(adjustedAbv ? 'analysis.abv.note' : 'analysis.abv.plainNote')}
      </AppText>
    </BottomSheet>
  );
}
