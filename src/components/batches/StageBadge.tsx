import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import type { BatchStage } from '../../domain/history/stage';
import { Badge } from '../common/Badge';

const STAGE_TONES: Record<BatchStage, Tone> = {
  fermenting: 'success',
  ageing: 'neutral',
  bottled: 'accent',
  finished: 'neutral',
};

export function StageBadge({ stage }: { stage: BatchStage }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`batches.stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}
