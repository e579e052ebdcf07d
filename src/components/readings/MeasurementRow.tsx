import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeasurementItem } from '../../domain/history/measurementList';
import { useFormatter } from '../../hooks/useFormatter';
import { joinCaption } from '../../i18n/formatter';
import { Badge } from '../common/Badge';
import { EntryRow } from '../common/EntryRow';
import { useDescribeGravity } from './useDescribeGravity';

/** A reading or a lab test in Batch Detail's list. */
export const MeasurementRow = memo(function MeasurementRow({
  item,
}: {
  item: MeasurementItem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatGravity, formatNumber, formatTemperature } = useFormatter();
  const { describeLabValues, formatSignedChange } = useDescribeGravity();

  if (item.type === 'labTest') {
    const { labTest } = item;
    return (
      <EntryRow
        title={formatDateTime(labTest.testedAt)}
        description={joinCaption(describeLabValues(labTest), labTest.note)}
        trailing={<Badge tone="accent" label={t('readings.labTest.title')} />}
        onPress={() =>
          navigation.navigate('LabTestForm', { batchId: labTest.batchId, labTestId: labTest.id })
        }
      />
    );
  }

  const { reading, previousSg } = item;
  const { measuredBrix, tempC } = reading;
  return (
    <EntryRow
      title={formatDateTime(reading.takenAt)}
      description={joinCaption(
        measuredBrix !== null &&
          t('readings.refractometerCaption', { brix: formatNumber(measuredBrix, 2) }),
        tempC !== null && formatTemperature(tempC),
        describeLabValues(reading),
        reading.note,
      )}
      figure={`${measuredBrix === null ? '' : '≈ '}${formatGravity(reading.sg)}`}
      figureCaption={
        previousSg === undefined ? undefined : formatSignedChange(previousSg, reading.sg)
      }
      onPress={() =>
        navigation.navigate('ReadingForm', { batchId: reading.batchId, readingId: reading.id })
      }
    />
  );
});
