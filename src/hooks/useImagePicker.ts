import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { ImageSource } from '../device/imagePicker';

/**
 * Returns a function that opens the camera or the library and resolves to temporary paths, which
 * the caller removes. It never rejects: it explains a denial or a failure and resolves to no paths.
 */
export function useImagePicker(): (source: ImageSource, maxCount: number) => Promise<string[]> {
  const { t } = useTranslation();
  const { imagePicker, shell } = useServices();
  const { confirm } = useDialogs();
  const showToast = useShowToast();
  const showError = (message: string): void => showToast({ message, isError: true });

  async function explainDenial(source: ImageSource): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: t(`photos.picker.${source}.deniedTitle`),
      message: t(`photos.picker.${source}.deniedMessage`),
      confirmLabel: t('common.actions.openSettings'),
      cancelLabel: t('photos.picker.notNow'),
    });
    if (!shouldOpenSettings) return;
    await shell.openAppSettings().catch(() => showError(t('photos.picker.settingsFailed')));
  }

  return async (source, maxCount) => {
    try {
      const result = await imagePicker.pickImages(source, { maxCount });
      if (result.status === 'picked') return result.paths;
      if (result.status === 'denied') await explainDenial(source);
      if (result.status === 'unavailable') showError(t(`photos.picker.${source}.unavailable`));
    } catch {
      showError(t('photos.picker.failed'));
    }
    return [];
  };
}
