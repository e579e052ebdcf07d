import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import type { LabelDesign } from '../../domain/labels/design';
import {
  countPages,
  getDefaultPaperSize,
  LABEL_COUNT_RANGE,
  LABELS_PER_PAGE,
  PAPER_SIZES,
  type SheetOptions,
} from '../../domain/labels/sheetLayout';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChoiceField } from '../common/form/ChoiceField';
import { FieldRow } from '../common/form/FieldFrame';
import { NumberField } from '../common/form/NumberField';
import { SheetDiagram } from './SheetDiagram';

const CUT_MARK_CHOICES = ['off', 'on'] as const;
/** At the default text size. Narrower text moves below the diagram. */
const MIN_SUMMARY_TEXT_WIDTH = 100;

interface PrintSheetProps {
  isVisible: boolean;
  design: LabelDesign;
  /** The size of the batch's latest lot. */
  bottleCount: number | null;
  onRequestClose(): void;
  /** Called after the sheet has closed, when iOS can present the share sheet. */
  onPrint(options: SheetOptions): void;
}

export function PrintSheet({
  isVisible,
  design,
  bottleCount,
  onRequestClose,
  onPrint,
}: PrintSheetProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { fontScale } = useWindowDimensions();
  const labelCountSchema = useFieldSchemas().createNumber({
    range: LABEL_COUNT_RANGE,
    isInteger: true,
  });
  const schema = z.object({
    paperSize: z.enum(PAPER_SIZES),
    labelCount: labelCountSchema,
    cutMarks: z.enum(CUT_MARK_CHOICES),
  });
  const { control, handleSubmit } = useForm<
    z.input<typeof schema>,
    unknown,
    z.output<typeof schema>
  >({
    resolver: zodResolver(schema),
    defaultValues: {
      paperSize: getDefaultPaperSize(locale.countryCode),
      labelCount: String(bottleCount ?? LABELS_PER_PAGE),
      cutMarks: 'off',
    },
  });
  const [paperSize, labelCountText, cutMarks] = useWatch({
    control,
    name: ['paperSize', 'labelCount', 'cutMarks'],
  });
  const pageCount = countPages(labelCountSchema.safeParse(labelCountText).data ?? 1);
  const confirmedOptions = useRef<SheetOptions | null>(null);

  function confirmOptions(): void {
    void handleSubmit(({ cutMarks: choice, ...options }) => {
      confirmedOptions.current = { ...options, hasCutMarks: choice === 'on' };
      onRequestClose();
    })();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('labels.print.title')}
      onRequestClose={onRequestClose}
      onClosed={() => {
        if (confirmedOptions.current) onPrint(confirmedOptions.current);
        confirmedOptions.current = null;
      }}
      footer={
        <Button icon="print-outline" label={t('labels.print.create')} onPress={confirmOptions} />
      }
    >
      <Card style={styles.summary}>
        <SheetDiagram design={design} paperSize={paperSize} hasCutMarks={cutMarks === 'on'} />
        <View style={[styles.summaryText, { flexBasis: MIN_SUMMARY_TEXT_WIDTH * fontScale }]}>
          <AppText variant="figure">{t('labels.print.pageCount', { count: pageCount })}</AppText>
          <AppText variant="bodyStrong" color="accent">
            {t('labels.print.labelTotal', { total: pageCount * LABELS_PER_PAGE })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`labels.print.sheetHints.${paperSize}`)}
          </AppText>
        </View>
      </Card>
      <NumberField
        control={control}
        name="labelCount"
        label={t('labels.print.labelCount')}
        hint={bottleCount === null ? undefined : t('labels.print.lotHint', { count: bottleCount })}
        isInteger
      />
      <FieldRow>
        <ChoiceField
          control={control}
          name="paperSize"
          label={t('labels.print.paper')}
          options={PAPER_SIZES.map(value => ({
            value,
            label: t(`labels.print.paperSizes.${value}`),
          }))}
        />
        <ChoiceField
          control={control}
          name="cutMarks"
          label={t('labels.print.cutMarks')}
          options={CUT_MARK_CHOICES.map(value => ({ value, label: t(`labels.print.${value}`) }))}
        />
      </FieldRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  summaryText: { flexGrow: 1, gap: spacing.xs },
});
