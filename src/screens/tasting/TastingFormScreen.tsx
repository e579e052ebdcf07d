import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { DateTimeFields } from '../../components/common/form/DateTimeFields';
import { FormScreen } from '../../components/common/form/FormScreen';
import { TextField } from '../../components/common/form/TextField';
import { QueryScreen } from '../../components/common/QueryScreen';
import { DescriptorField } from '../../components/tasting/DescriptorField';
import { HueSwatches } from '../../components/tasting/HueSwatches';
import { StarRating } from '../../components/tasting/StarRating';
import { CLARITY_LEVELS, listAromas, PALATE_DESCRIPTORS } from '../../domain/tasting/vocabulary';
import { useTastingForm } from '../../hooks/useTastingForm';
import {
  useTastingFormSource,
  useTastingNoteMutations,
  type TastingFormSource,
} from '../../hooks/useTastingNotes';
import type { ScreenProps } from '../../navigation/types';

export function TastingFormScreen({ route }: ScreenProps<'TastingForm'>): ReactElement {
  const { t } = useTranslation();
  const { batchId, tastingNoteId } = route.params;
  const title = t(tastingNoteId ? 'tasting.form.editTitle' : 'tasting.form.addTitle');
  return (
    <QueryScreen title={title} query={useTastingFormSource(batchId, tastingNoteId)}>
      {source => <TastingForm title={title} {...source} />}
    </QueryScreen>
  );
}

function TastingForm({ title, batch, note }: TastingFormSource & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { control, submission } = useTastingForm({ batch, note });
  const { deleteEntry } = useTastingNoteMutations();
  const { field: score } = useController({ control, name: 'score' });
  const { field: appearance } = useController({ control, name: 'appearance' });

  return (
    <FormScreen
      title={title}
      saveLabel={t('tasting.form.save')}
      submission={submission}
      onDelete={note && (() => deleteEntry(note))}
    >
      <Card variant="hero">
        <StarRating value={score.value} onChange={score.onChange} />
      </Card>
      <DateTimeFields control={control} name="tastedAt" />
      <DescriptorField
        control={control}
        name="appearance"
        label={t('tasting.form.appearance')}
        placeholder={t('tasting.form.appearancePlaceholder')}
        descriptors={CLARITY_LEVELS.map(level => t(`tasting.clarity.${level}`))}
        isExclusive
      >
        <HueSwatches text={appearance.value} onChange={appearance.onChange} />
      </DescriptorField>
      <DescriptorField
        control={control}
        name="aroma"
        label={t('tasting.form.aroma')}
        placeholder={t('tasting.form.aromaPlaceholder')}
        descriptors={listAromas(batch.style).map(aroma => t(`tasting.aromas.${aroma}`))}
      />
      <DescriptorField
        control={control}
        name="palate"
        label={t('tasting.form.palate')}
        placeholder={t('tasting.form.palatePlaceholder')}
        descriptors={PALATE_DESCRIPTORS.map(descriptor => t(`tasting.palate.${descriptor}`))}
      />
      <TextField
        control={control}
        name="notes"
        label={t('tasting.form.notes')}
        placeholder={t('tasting.form.notesPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
