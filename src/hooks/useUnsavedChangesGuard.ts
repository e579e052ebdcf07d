import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';

/**
 * Asks before any navigation removes a screen that has unsaved changes. Returns a function that
 * runs a navigation without asking, for use after a save or a delete. With `isArmed`, an unchanged
 * screen is intercepted too, and then leaves without a question.
 */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  isArmed = false,
): (navigate: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isBypassed = useRef(false);

  usePreventRemove(hasChanges || isArmed, async ({ data }) => {
    const shouldLeave =
      !hasChanges ||
      isBypassed.current ||
      (await confirm({
        title: t('common.form.discardTitle'),
        message: t('common.form.discardMessage'),
        confirmLabel: t('common.form.discard'),
        cancelLabel: t('common.form.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return navigate => {
    isBypassed.current = true;
    navigate();
  };
}
