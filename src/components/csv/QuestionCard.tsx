import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { DATE_ORDERS, type CsvAnswers, type CsvQuestion } from '../../domain/csv/csvTypes';
import { INSTRUMENTS } from '../../domain/records/reading';
import { TEMPERATURE_UNITS } from '../../domain/units';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl, type SelectionProps } from '../common/SegmentedControl';

interface QuestionCardProps {
  question: CsvQuestion;
  /** Takes precedence over `question.answer`, which is outdated while the file is parsed again. */
  answers: CsvAnswers;
  onAnswer(answer: CsvAnswers): void;
}

export function QuestionCard({ question, answers, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatNumber } = useFormatter();

  switch (question.kind) {
    case 'dateOrder':
      return (
        <ChoiceCard
          label={t('csv.questions.dateOrderTitle', { example: question.exampleText })}
          options={DATE_ORDERS.map(value => {
            const date = question.exampleDates[value];
            return { value, label: date ? formatFullDate(date) : t(`csv.questions.${value}`) };
          })}
          value={answers.dateOrder ?? question.answer}
          onChange={dateOrder => onAnswer({ dateOrder })}
        >
          {t('csv.questions.dateOrderMessage')}
        </ChoiceCard>
      );
    case 'tempUnit':
      return (
        <ChoiceCard
          label={t('csv.questions.tempUnitTitle')}
          options={TEMPERATURE_UNITS.map(value => ({ value, label: t(`common.units.${value}`) }))}
          value={answers.tempUnit ?? question.answer}
          onChange={tempUnit => onAnswer({ tempUnit })}
        >
          {t(`csv.questions.tempUnit${question.min === question.max ? 'Single' : ''}Message`, {
            min: formatNumber(question.min, 1),
            max: formatNumber(question.max, 1),
          })}
        </ChoiceCard>
      );
    case 'brixInstrument':
      return (
        <ChoiceCard
          label={t('csv.questions.brixInstrumentTitle')}
          options={INSTRUMENTS.map(value => ({ value, label: t(`csv.questions.${value}`) }))}
          value={answers.brixInstrument ?? question.answer}
          onChange={brixInstrument => onAnswer({ brixInstrument })}
        >
          {t('csv.questions.brixInstrumentMessage')}
        </ChoiceCard>
      );
  }
}

function ChoiceCard<Value>({
  children,
  ...selection
}: PropsWithChildren<SelectionProps<Value>>): ReactElement {
  return (
    <Card variant={selection.value === null ? 'tinted' : 'plain'} style={styles.card}>
      <AppText variant="strong">{selection.label}</AppText>
      <AppText variant="caption" color="textSoft" style={styles.message}>
        {children}
      </AppText>
      <SegmentedControl {...selection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  message: { paddingBottom: spacing.sm },
});
