import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CategoryField } from '../../components/additions/CategoryField';
import { IngredientSuggestions } from '../../components/additions/IngredientSuggestions';
import { ChoiceField } from '../../components/common/form/ChoiceField';
import { DateTimeFields } from '../../components/common/form/DateTimeFields';
import { FormScreen } from '../../components/common/form/FormScreen';
import { NumberField } from '../../components/common/form/NumberField';
import { TextField } from '../../components/common/form/TextField';
import { QueryScreen } from '../../components/common/QueryScreen';
import { spacing } from '../../constants/theme';
import { isCampdenTablet } from '../../domain/additions/ingredients';
import { ADDITION_UNITS } from '../../domain/records/addition';
import { useAdditionForm, type AdditionFormSource } from '../../hooks/useAdditionForm';
import { useAddition, useAdditionMutations } from '../../hooks/useAdditions';
import type { ScreenProps } from '../../navigation/types';

/** The narrowest window in which all units fit one row. */
const UNIT_SEGMENTS_MIN_WIDTH = 375;

export function AdditionFormScreen({ route }: ScreenProps<'AdditionForm'>): ReactElement {
  const { batchId, additionId, prefill } = route.params;
  if (additionId) return <AdditionEditor batchId={batchId} additionId={additionId} />;
  return <AdditionForm batchId={batchId} prefill={prefill} />;
}

function AdditionEditor({ batchId, additionId }: Record<'batchId' | 'additionId', string>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('additions.form.editTitle')} query={useAddition(batchId, additionId)}>
      {addition => <AdditionForm batchId={batchId} addition={addition} />}
    </QueryScreen>
  );
}

function AdditionForm(source: AdditionFormSource): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { addition, prefill } = source;
  const { control, submission, assignCategory } = useAdditionForm(source);
  const { deleteEntry } = useAdditionMutations();
  const [ingredient, category, unit] = useWatch({
    control,
    name: ['ingredient', 'category', 'unit'],
  });

  return (
    <FormScreen
      title={t(addition ? 'additions.form.editTitle' : 'additions.form.addTitle')}
      saveLabel={t('additions.form.save')}
      submission={submission}
      onDelete={addition && (() => deleteEntry(addition))}
    >
      <View style={styles.ingredient}>
        <TextField
          control={control}
          name="ingredient"
          label={t('additions.form.ingredient')}
          placeholder={t('additions.form.ingredientPlaceholder')}
          autoFocus={!addition && !prefill?.ingredient}
        />
        <IngredientSuggestions query={ingredient} onSelect={assignCategory} />
        <CategoryField
          value={category}
          onChange={selectedCategory => assignCategory({ ingredient, category: selectedCategory })}
        />
      </View>
      <NumberField
        control={control}
        name="amount"
        label={t('additions.form.amount')}
        unit={t(`common.units.${unit}`)}
        hint={isCampdenTablet(ingredient) ? t('additions.form.campdenHint') : undefined}
      />
      <ChoiceField
        control={control}
        name="unit"
        label={t('additions.form.unit')}
        variant={width >= UNIT_SEGMENTS_MIN_WIDTH * Math.max(1, fontScale) ? 'segments' : 'chips'}
        options={ADDITION_UNITS.map(value => ({ value, label: t(`common.units.${value}`) }))}
      />
      {category === 'spirit' && (
        <NumberField
          control={control}
          name="abvPercent"
          label={t('additions.form.spiritAbv')}
          hint={t('additions.form.spiritAbvHint')}
          unit={t('common.units.percent')}
        />
      )}
      <DateTimeFields control={control} name="addedAt" />
      <TextField
        control={control}
        name="note"
        label={t('common.fields.note')}
        placeholder={t('additions.form.notePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  ingredient: { gap: spacing.sm },
});
