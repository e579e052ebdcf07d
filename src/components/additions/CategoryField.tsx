import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from '../../constants/additionCategories';
import { spacing } from '../../constants/theme';
import { ADDITION_CATEGORIES, type AdditionCategory } from '../../domain/records/addition';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { Chip, ChipRow } from '../common/Chip';
import { IconTile } from '../common/IconTile';

interface CategoryFieldProps {
  value: AdditionCategory;
  onChange(category: AdditionCategory): void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('additions.form.category');
  const categoryName = t(`additions.categories.${value}`);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectCategory(category: AdditionCategory): void {
    onChange(category);
    setIsOpen(false);
  }

  return (
    <>
      <Card
        label={t('common.fields.labelWithValue', { label, value: categoryName })}
        onPress={openSheet}
        style={styles.card}
      >
        <IconTile {...CATEGORY_ICONS[value]} size={44} />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="strong">{categoryName}</AppText>
        </View>
        <AppText variant="label" color="accent">
          {t('additions.form.changeCategory')}
        </AppText>
      </Card>
      <BottomSheet title={label} isVisible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <AppText color="textSecondary">{t('additions.form.categoryHint')}</AppText>
        <View role="radiogroup" aria-label={label}>
          <ChipRow>
            {ADDITION_CATEGORIES.map(category => (
              <Chip
                key={category}
                label={t(`additions.categories.${category}`)}
                isSelected={category === value}
                onPress={() => selectCategory(category)}
              />
            ))}
          </ChipRow>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
