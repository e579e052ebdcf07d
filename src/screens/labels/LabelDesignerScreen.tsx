import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ColorPanel } from '../../components/labels/ColorPanel';
import { DesignerLayout, type DesignerTab } from '../../components/labels/DesignerLayout';
import { FontPanel } from '../../components/labels/FontPanel';
import { ImagePanel } from '../../components/labels/ImagePanel';
import { LabelCaptureView } from '../../components/labels/LabelCaptureView';
import { LabelPreview } from '../../components/labels/LabelPreview';
import { PrintSheet } from '../../components/labels/PrintSheet';
import { TemplatePanel } from '../../components/labels/TemplatePanel';
import { TextPanel } from '../../components/labels/TextPanel';
import { spacing } from '../../constants/theme';
import { useLabelExport } from '../../hooks/useLabelExport';
import { useLabelForm } from '../../hooks/useLabelForm';
import { useLabelImage } from '../../hooks/useLabelImage';
import { useLabelSource } from '../../hooks/useLabelSource';
import type { ScreenProps } from '../../navigation/types';
import type { LabelSource } from '../../services/labels';

export function LabelDesignerScreen({ route }: ScreenProps<'LabelDesigner'>): ReactElement {
  const { t } = useTranslation();
  const sourceQuery = useLabelSource(route.params.batchId);
  return (
    <QueryScreen title={t('labels.title')} query={sourceQuery}>
      {source => <LabelDesigner key={source.batch.id} source={source} />}
    </QueryScreen>
  );
}

function LabelDesigner({ source }: { source: LabelSource }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<DesignerTab>('template');
  const form = useLabelForm(source, tab === 'text');
  const { control, submission, setStyle } = form;
  const image = useLabelImage(control);
  const { job, startJob, completeJob, failJob } = useLabelExport(source.batch.name);
  const [isPrintSheetVisible, setIsPrintSheetVisible] = useState(false);
  const design = image.status === 'unreadable' ? { ...form.design, imageFile: null } : form.design;

  /** Only text can be invalid, so a refusal opens the tab that shows the errors. */
  function runWhenValid(action: () => void): void {
    void form.handleSubmit(action, () => setTab('text'))();
  }

  const exportImage = (): void => runWhenValid(() => startJob({ design, sheet: null }));
  const openPrintSheet = (): void => runWhenValid(() => setIsPrintSheetVisible(true));

  return (
    <View style={styles.fill}>
      {job && <LabelCaptureView design={job.design} onReady={completeJob} onError={failJob} />}
      <Screen
        isScrollable={false}
        header={
          <ScreenHeader title={t('labels.title')}>
            <IconButton
              icon="print-outline"
              label={t('labels.print.action')}
              isDisabled={job !== null}
              onPress={openPrintSheet}
            />
          </ScreenHeader>
        }
        footer={
          <>
            {submission.hasSaveFailed && (
              <Notice tone="danger" message={t('common.form.saveFailed')} />
            )}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label={t(job ? 'labels.export.busy' : 'labels.export.image')}
                isBusy={job !== null}
                onPress={exportImage}
                style={styles.action}
              />
              <Button
                label={t('common.actions.save')}
                isBusy={submission.isSaving}
                onPress={() => runWhenValid(submission.submit)}
                style={styles.action}
              />
            </View>
          </>
        }
      >
        <DesignerLayout
          tab={tab}
          onTabChange={setTab}
          renderPreview={height => (
            <LabelPreview design={design} height={height} onImageError={image.markUnreadable} />
          )}
        >
          {tab === 'template' && (
            <>
              <TemplatePanel design={design} onChange={setStyle} />
              <RowGroup>
                <ListRow
                  icon="print-outline"
                  title={t('labels.print.title')}
                  description={t('labels.print.description')}
                  onPress={openPrintSheet}
                />
              </RowGroup>
            </>
          )}
          {tab === 'text' && <TextPanel control={control} />}
          {tab === 'colors' && <ColorPanel palette={design} onChange={setStyle} />}
          {tab === 'font' && <FontPanel control={control} />}
          {tab === 'image' && <ImagePanel batchId={source.batch.id} image={image} />}
        </DesignerLayout>
      </Screen>
      <PrintSheet
        isVisible={isPrintSheetVisible}
        design={design}
        bottleCount={source.bottleCount}
        onRequestClose={() => setIsPrintSheetVisible(false)}
        onPrint={sheet => startJob({ design, sheet })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
