import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputName } from '../../../domain/calculators/inputs';
import type { CalculatorForm } from '../../../hooks/useCalculatorForm';
import { ChoiceField } from '../../common/form/ChoiceField';
import { FieldRow } from '../../common/form/FieldFrame';
import { NumberField } from '../../common/form/NumberField';

const MAX_SEGMENT_COUNT = 3;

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
  const { schema, options, termId, unit, isSigned } = form.fields[name];
  const fieldProps = {
    control: form.control,
    name,
    termId,
    label: t(`calculators.fields.${name}`),
  };

  if (options) {
    const variant = options.length > MAX_SEGMENT_COUNT ? 'chips' : 'segments';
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
