import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, typography } from '../../constants/theme';
import { GRAVITY_UNITS, type GravityUnit } from '../../domain/units';
import { useFormatter } from '../../hooks/useFormatter';
import type { ReadingForm } from '../../hooks/useReadingForm';
import { joinCaption } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ChoiceField } from '../common/form/ChoiceField';
import { FormInput } from '../common/form/FormInput';
import { SignButton } from '../common/form/SignButton';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';
import { TermButton } from '../learn/TermButton';
import { INSTRUMENTS } from '../../domain/records/reading';
import { useDescribeGravity } from './useDescribeGravity';

const PLACEHOLDER_SG = 1.09;

/** The large gravity field with its live conversion, the caution and the instrument choice. */
export function GravityInputCard({
  form,
  autoFocus,
}: {
  form: ReadingForm;
  autoFocus: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { control, gravityRules, otherHistory } = form;
  const { formatGravityValue } = useFormatter();
  const { describeConversion, describeChange } = useDescribeGravity();
  const { field, fieldState } = useController({ control, name: 'gravity' });
  const [gravityUnit, instrument, takenAt] = useWatch({
    control,
    name: ['gravityUnit', 'instrument', 'takenAt'],
  });

  const evaluation = gravityRules.evaluateFields({
    gravity: field.value,
    gravityUnit,
    instrument,
    takenAt,
  });
  const gravity = evaluation.status === 'valid' ? evaluation.gravity : null;
  const previousReading = otherHistory.readings
    .filter(reading => reading.takenAt <= takenAt)
    .at(-1);
  const caption = gravity
    ? joinCaption(
        describeConversion(gravity, gravityUnit),
        previousReading &&
          describeChange(
            previousReading,
            gravity.sg,
            gravity.measuredBrix === null ? gravityUnit : 'sg',
          ),
      )
    : t(`readings.gravityHint.${gravityUnit}`);
  const refractometerHint = t(
    previousReading ? 'readings.refractometerHint' : 'readings.refractometerFirstHint',
  );

  function switchUnit(unit: GravityUnit): void {
    if (unit === gravityUnit) return;
    form.setValue('gravityUnit', unit);
    if (!gravity) {
      form.clearErrors('gravity');
      return;
    }
    // SG converts to what a hydrometer shows, which must not then be corrected as a refractometer value.
    if (gravity.measuredBrix === null) form.setValue('instrument', 'hydrometer');
    gravityRules.keepGravity(gravity);
    field.onChange(gravityRules.formatField(gravity, unit));
  }

  return (
    <>
      <Card style={[styles.card, fieldState.invalid && styles.invalid]}>
        <View style={styles.row}>
          <View style={styles.side} />
          <View style={styles.units}>
            <SegmentedControl
              label={t('readings.gravityUnit')}
              options={GRAVITY_UNITS.map(value => ({
                value,
                label: t(`common.gravityUnits.${value}`),
              }))}
              value={gravityUnit}
              onChange={switchUnit}
            />
          </View>
          <View style={styles.side}>
            <TermButton termId={gravityUnit} />
          </View>
        </View>
        <View style={styles.row}>
          <View style={styles.side}>
            {gravityUnit === 'brix' && (
              <SignButton
                fieldLabel={t('readings.gravity')}
                text={field.value}
                onChange={field.onChange}
              />
            )}
          </View>
          <FormInput
            focusRef={field.ref}
            aria-label={t('readings.gravity')}
            autoFocus={autoFocus}
            inputMode="decimal"
            maxFontSizeMultiplier={1.2}
            placeholder={formatGravityValue(PLACEHOLDER_SG, gravityUnit).replace(/\d/g, '0')}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            style={styles.input}
          />
          <View style={styles.side} />
        </View>
        <AppText
          variant="caption"
          color={fieldState.error ? 'danger' : 'textSecondary'}
          role={fieldState.error ? 'alert' : undefined}
          aria-live="polite"
          isCentered
        >
          {fieldState.error?.message ?? caption}
        </AppText>
      </Card>
      {evaluation.hasStarted && gravityUnit === 'brix' && (
        <ChoiceField
          control={control}
          name="instrument"
          label={t('readings.instrument')}
          hint={instrument === 'refractometer' ? refractometerHint : undefined}
          options={INSTRUMENTS.map(value => ({ value, label: t(`readings.instruments.${value}`) }))}
        />
      )}
      {evaluation.hasStarted && <Notice message={t('readings.caution')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderRadius: radius.hero },
  invalid: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { width: sizes.touchTarget, alignItems: 'center' },
  units: { minWidth: 150 },
  input: {
    flex: 1,
    minHeight: 72,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: 'center',
  },
});
