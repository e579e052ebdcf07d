import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { InputName } from '../../../domain/calculators/inputs';
import type { CalculatorForm } from '../../../hooks/useCalculatorForm';
import { ChoiceField } from '../../common/form/ChoiceField';
import { FieldRow } from '../../common/form/FieldFrame';
import { NumberField } from '../../common/form/NumberField';

/** Beyond either limit, segments would break their words, so chips replace them. */
const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_FONT_SCALE = 1.2;

export function InputRow({
  form,
  names,
}: {
  form: CalculatorForm;
  names: InputName[];
}): ReactElement | null {
  const visibleNames = names.filter(name => !form.fields[name].isHidden);
  if (visibleNames.length === 0) return null;
  return (
    <FieldRow>
      {visibleNames.map(name => (
        <InputField key={name} form={form} name={name} />
      ))}
    </FieldRow>
  );
}

function InputField({ form, name }: { form: CalculatorForm; name: InputName }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { schema, options, termId, unit, isSigned } = form.fields[name];
  const fieldProps = {
    control: form.control,
    name,
    termId,
    label: t(`calculators.fields.${name}`),
  };

  if (options) {
    const fitsSegments = options.length <= MAX_SEGMENT_COUNT && fontScale <= MAX_SEGMENT_FONT_SCALE;
    const variant = fitsSegments ? 'segments' : 'chips';
    return <ChoiceField {...fieldProps} options={options} variant={variant} />;
  }
  const isOptional = schema.safeParse('').success;
  return (
    <NumberField
      {...fieldProps}
      unit={unit}
      isSigned={isSigned}
      placeholder={isOptional ? t('calculators.optional') : undefined}
    />
  );
}
