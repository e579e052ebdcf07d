import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WineStyle } from '../../domain/records/batch';
import { DateField } from '../common/form/DateField';
import { FieldRow } from '../common/form/FieldFrame';
import { NumberField } from '../common/form/NumberField';
import { BottleSizeTiles } from './BottleSizeTiles';

interface BottlingFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  sizeName: FieldPath<Values>;
  dateName: FieldPath<Values>;
  wineStyle: WineStyle;
}

/** The size and date fields that the bottling and adjust forms share. */
export function BottlingFields<Values extends FieldValues, Output>({
  control,
  sizeName,
  dateName,
  wineStyle,
}: BottlingFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BottleSizeTiles control={control} name={sizeName} wineStyle={wineStyle} />
      <FieldRow>
        <NumberField
          control={control}
          name={sizeName}
          label={t('bottles.form.size')}
          unit={t('common.units.ml')}
          isInteger
        />
        <DateField
          control={control}
          name={dateName}
          label={t('common.fields.date')}
          valueType="dateTime"
        />
      </FieldRow>
    </>
  );
}
