import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, spacing } from '../../constants/theme';
import type { WineStyle } from '../../domain/records/batch';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Bottle } from '../illustrations/Bottle';

const SIZE_OPTIONS = [
  { sizeMl: '375', height: 38 },
  { sizeMl: '500', height: 44 },
  { sizeMl: '750', height: 51 },
  { sizeMl: '1500', height: 62 },
] as const;
const MIN_TILE_WIDTH = 62;

interface BottleSizeTilesProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  wineStyle: WineStyle;
}

/** Shortcuts that set a bottle size field to one of the common sizes. */
export function BottleSizeTiles<Values extends FieldValues, Output>({
  control,
  name,
  wineStyle,
}: BottleSizeTilesProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control, name });

  return (
    <View role="radiogroup" aria-label={t('bottles.form.commonSizes')} style={styles.row}>
      {SIZE_OPTIONS.map(({ sizeMl, height }) => {
        const isSelected = field.value === sizeMl;
        const label = t('bottles.size', { size: sizeMl });
        return (
          <Touchable
            key={sizeMl}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => field.onChange(sizeMl)}
            style={[
              styles.tile,
              isSelected && styles.selected,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
            ]}
          >
            <Bottle wineStyle={wineStyle} height={height} isEmpty={!isSelected} />
            <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: 10,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
});
