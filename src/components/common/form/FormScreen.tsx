import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../../../hooks/useRecordForm';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  saveLabel: string;
  submission: FormSubmission;
  /** Adds a delete button to the header. The form closes once this resolves. */
  onDelete?(): Promise<void>;
}

export function FormScreen({
  title,
  saveLabel,
  submission,
  onDelete,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader title={title} isModal>
          {onDelete && (
            <IconButton
              icon="trash-outline"
              label={t('common.actions.delete')}
              onPress={() => submission.closeAfter(onDelete)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {submission.hasSaveFailed && (
            <Notice tone="danger" message={t('common.form.saveFailed')} />
          )}
          <Button label={saveLabel} isBusy={submission.isSaving} onPress={submission.submit} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
