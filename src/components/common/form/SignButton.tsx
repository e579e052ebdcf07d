import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SignButtonProps {
  fieldLabel: string;
  text: string;
  onChange(text: string): void;
}

const MINUS_PATTERN = /^\s*[-−]/;

/** Toggles a leading minus sign, which the iOS decimal keypad cannot type. */
export function SignButton({ fieldLabel, text, onChange }: SignButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('common.fields.toggleSign', { label: fieldLabel })}
      onPress={() =>
        onChange(MINUS_PATTERN.test(text) ? text.replace(MINUS_PATTERN, '') : `-${text}`)
      }
      style={styles.button}
    >
      <AppText variant="section" color="accent">
        ±
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
