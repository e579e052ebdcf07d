import dayjs from 'dayjs';
import {
  createDefaultDesign,
  switchTemplate,
  type LabelDesign,
} from '../../../src/domain/labels/design';
import type { JournalRecords } from '../../../src/domain/records/journalRecords';
import type { LabelSettings } from '../../../src/domain/records/labelSettings';
import { BATCH_AGES, type SampleBatchId } from './sampleBatches';
import { getDaysAgo } from './sampleTime';

function createLabel(
  batchId: SampleBatchId,
  {
    template,
    ...text
  }: Pick<LabelDesign, 'template' | 'title' | 'styleText' | 'abvText' | 'freeText'>,
): LabelSettings {
  const vintage = dayjs(getDaysAgo(BATCH_AGES[batchId])).year();
  const design = createDefaultDesign('red', { ...text, vintage });
  return {
    ...design,
    ...switchTemplate(design, template),
    freeText: text.freeText,
    id: `label-${batchId}`,
    batchId,
    updatedAt: getDaysAgo(30),
  };
}

export const sampleLabels: Partial<JournalRecords> = {
  labelSettings: [
    createLabel('zinfandel', {
      template: 'estate',
      title: 'Old Vine Zinfandel',
      styleText: 'Red wine',
      abvText: '14.2% ABV',
      freeText: 'Picked on Hill Road',
    }),
    createLabel('rose', {
      template: 'garden',
      title: 'Garden Rosé',
      styleText: 'Dry rosé',
      abvText: '12.5% ABV',
      freeText: 'Serve cold, outdoors\nContains sulfites',
    }),
  ],
};
