import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, sizes, spacing, typography } from '../../constants/theme';
import type { FieldTermId } from '../../domain/contentIds';
import { getContentById } from '../../domain/learn/content';
import { useLearnContent } from '../../hooks/useLearnContent';
import { BottomSheet } from '../common/BottomSheet';
import { Icon } from '../common/Icon';
import { QueryView } from '../common/QueryView';
import { Touchable } from '../common/Touchable';
import { TermDefinition } from './TermDefinition';

const GLYPH_SIZE = 16;

/** The info glyph after a field's label. It opens the definition without leaving the form. */
export function TermButton({ termId }: { termId: FieldTermId }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const question = t(`learn.fieldTerms.${termId}`);

  function openDefinition(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable aria-label={question} onPress={openDefinition} style={styles.button}>
        <Icon name="information-circle-outline" size={GLYPH_SIZE} color={colors.accent} />
      </Touchable>
      <BottomSheet isVisible={isOpen} title={question} onRequestClose={() => setIsOpen(false)}>
        <FieldTermDefinition termId={termId} />
      </BottomSheet>
    </>
  );
}

/** Mounts with the sheet, so a form does not load the content until a definition is opened. */
function FieldTermDefinition({ termId }: { termId: FieldTermId }): ReactElement {
  return (
    <QueryView query={useLearnContent()}>
      {({ terms }) => <TermDefinition term={getContentById(terms, termId)} />}
    </QueryView>
  );
}

const HORIZONTAL_OVERHANG = (sizes.touchTarget - GLYPH_SIZE) / 2;

const styles = StyleSheet.create({
  // The negative margins leave the 44-point target a footprint no taller than the label's line.
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: (typography.label.lineHeight - sizes.touchTarget) / 2,
    marginLeft: spacing.xs - HORIZONTAL_OVERHANG,
    marginRight: -HORIZONTAL_OVERHANG,
  },
});
