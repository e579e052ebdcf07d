import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addStatement, hasStatement, removeStatement } from '../../domain/labels/freeText';
import type { LabelFormControl } from '../../hooks/useLabelForm';
import { Chip, ChipRow } from '../common/Chip';
import { FieldRow } from '../common/form/FieldFrame';
import { NumberField } from '../common/form/NumberField';
import { TextField } from '../common/form/TextField';

export function TextPanel({ control }: { control: LabelFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: freeText } = useController({ control, name: 'freeText' });
  const statement = t('labels.wording.sulfiteStatement');
  const hasSulfiteStatement = hasStatement(freeText.value, statement);
  const toggleStatement = hasSulfiteStatement ? removeStatement : addStatement;

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('labels.text.title')}
        autoCapitalize="words"
      />
      <FieldRow>
        <NumberField control={control} name="vintage" label={t('labels.text.vintage')} isInteger />
        <TextField
          control={control}
          name="abvText"
          label={t('labels.text.abv')}
          placeholder={t('labels.text.abvPlaceholder')}
        />
      </FieldRow>
      <TextField
        control={control}
        name="styleText"
        label={t('labels.text.style')}
        placeholder={t('labels.text.stylePlaceholder')}
      />
      <TextField
        control={control}
        name="freeText"
        label={t('labels.text.freeText')}
        placeholder={t('labels.text.freeTextPlaceholder')}
        multiline
      />
      <ChipRow>
        <Chip
          role="checkbox"
          label={hasSulfiteStatement ? statement : t('labels.text.addStatement', { statement })}
          isSelected={hasSulfiteStatement}
          onPress={() => freeText.onChange(toggleStatement(freeText.value, statement))}
        />
      </ChipRow>
    </>
  );
}
