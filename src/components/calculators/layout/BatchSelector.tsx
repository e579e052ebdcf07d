import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { colors } from '../../../constants/theme';
import type { InputName } from '../../../domain/calculators/inputs';
import type { CalculatorForm } from '../../../hooks/useCalculatorForm';
import { BatchPickerSheet } from '../../batches/BatchPickerSheet';
import { RowGroup } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { Vessel } from '../../illustrations/Vessel';

interface BatchSelectorProps {
  form: CalculatorForm;
  /** The inputs on the screen. */
  names: InputName[];
  onSelectBatch(batchId: string | undefined): void;
}

/** Names the batch that fills the inputs, and lets the user change it. */
export function BatchSelector({ form, names, onSelectBatch }: BatchSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const batch = form.context.facts?.batch;

  const filledLabels = names
    .filter(name => !form.fields[name].options && form.fields[name].batchText === form.texts[name])
    .map(name => t(`calculators.fields.${name}`));
  const batchDescription =
    filledLabels.length > 0
      ? t('calculators.batch.filled', { fields: filledLabels.join(', ') })
      : t('calculators.batch.nothingFilled');

  return (
    <>
      <RowGroup>
        <ListRow
          icon={batch ? undefined : 'demijohn-outline'}
          leading={batch && <Vessel wineStyle={batch.style} height={38} />}
          title={batch?.name ?? t('calculators.batch.choose')}
          description={batch ? batchDescription : t('calculators.batch.chooseHint')}
          trailing={<Icon name="chevron-down" size={18} color={colors.textSecondary} />}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerVisible(true);
          }}
        />
      </RowGroup>
      <BatchPickerSheet
        isVisible={isPickerVisible}
        title={t('calculators.batch.choose')}
        selectedBatchId={batch?.id}
        noneLabel={batch && t('calculators.batch.clear')}
        onSelect={selectedBatch => onSelectBatch(selectedBatch?.id)}
        onRequestClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
