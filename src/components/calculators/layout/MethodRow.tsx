import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { CalculatorId } from '../../../domain/contentIds';
import { AppText } from '../../common/AppText';
import { BottomSheet } from '../../common/BottomSheet';
import { Button } from '../../common/Button';
import { Card, RowGroup } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { CALCULATOR_DETAILS } from '../calculatorDetails';

/** A row that opens the calculator's explanation and formula. */
export function MethodRow({ calculatorId }: { calculatorId: CalculatorId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isGuideRequested = useRef(false);

  function openSheet(): void {
    Keyboard.dismiss();
    isGuideRequested.current = false;
    setIsOpen(true);
  }

  function requestGuide(): void {
    isGuideRequested.current = true;
    setIsOpen(false);
  }

  function openRequestedGuide(): void {
    const { guideId } = CALCULATOR_DETAILS[calculatorId];
    if (isGuideRequested.current) navigation.navigate('Guide', { guideId });
  }

  return (
    <>
      <RowGroup>
        <ListRow title={t('calculators.method.title')} onPress={openSheet} />
      </RowGroup>
      <BottomSheet
        isVisible={isOpen}
        title={t('calculators.method.title')}
        onRequestClose={() => setIsOpen(false)}
        onClosed={openRequestedGuide}
        footer={
          <Button
            variant="secondary"
            icon="book-outline"
            label={t('calculators.method.guide')}
            onPress={requestGuide}
          />
        }
      >
        <AppText color="textSoft">{t(`calculators.${calculatorId}.method`)}</AppText>
        <Card variant="tinted">
          <AppText variant="label" color="accent">
            {t('calculators.method.formula')}
          </AppText>
          <AppText>{t(`calculators.${calculatorId}.formula`)}</AppText>
        </Card>
      </BottomSheet>
    </>
  );
}
