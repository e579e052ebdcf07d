import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { FieldFrame } from '../../components/common/form/FieldFrame';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl, type SelectionProps } from '../../components/common/SegmentedControl';
import { StatRow } from '../../components/common/StatRow';
import { GRAVITY_UNITS, TEMPERATURE_UNITS, VOLUME_UNITS, WEIGHT_UNITS } from '../../domain/units';
import { useFormatter } from '../../hooks/useFormatter';
import { useUpdateSettings } from '../../hooks/useSetting';

/** A typical must, shown in the selected units. */
const EXAMPLE = { sg: 1.09, tempC: 20, volumeL: 23 };

export function UnitsScreen(): ReactElement {
  const { t } = useTranslation();
  const { units, formatGravity, formatTemperature, formatVolume } = useFormatter();
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Card variant="hero">
        <AppText variant="label" color="accent" isCentered>
          {t('settings.example')}
        </AppText>
        <StatRow
          statistics={[
            { label: t('settings.gravity'), value: formatGravity(EXAMPLE.sg) },
            { label: t('settings.temperature'), value: formatTemperature(EXAMPLE.tempC) },
            { label: t('settings.volume'), value: formatVolume(EXAMPLE.volumeL) },
          ]}
        />
      </Card>
      <UnitSelector
        label={t('settings.gravity')}
        options={GRAVITY_UNITS.map(value => ({ value, label: t(`common.gravityUnits.${value}`) }))}
        value={units.gravityUnit}
        onChange={gravityUnit => updateSettings({ gravityUnit })}
      />
      <UnitSelector
        label={t('settings.temperature')}
        options={TEMPERATURE_UNITS.map(value => ({ value, label: t(`common.units.${value}`) }))}
        value={units.tempUnit}
        onChange={tempUnit => updateSettings({ tempUnit })}
      />
      <UnitSelector
        label={t('settings.volume')}
        hint={t('settings.volumeHint')}
        options={VOLUME_UNITS.map(value => ({ value, label: t(`common.units.${value}`) }))}
        value={units.volumeUnit}
        onChange={volumeUnit => updateSettings({ volumeUnit })}
      />
      <UnitSelector
        label={t('settings.weight')}
        options={WEIGHT_UNITS.map(value => ({ value, label: t(`common.units.${value}`) }))}
        value={units.weightUnit}
        onChange={weightUnit => updateSettings({ weightUnit })}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.intro')}
      </AppText>
    </Screen>
  );
}

function UnitSelector<Unit>({
  hint,
  ...selection
}: SelectionProps<Unit> & { hint?: string }): ReactElement {
  return (
    <FieldFrame label={selection.label} hint={hint}>
      <SegmentedControl {...selection} />
    </FieldFrame>
  );
}
