import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import type { ImageSource } from '../device/imagePicker';
import { getImagePath, storeImageCopy } from '../services/imageFiles';
import { releaseLabelImage } from '../services/labels';
import { useImagePicker } from './useImagePicker';
import type { LabelFormControl } from './useLabelForm';

export interface LabelImage {
  /** `unreadable` means that the file is missing or damaged, so the label is drawn without it. */
  status: 'none' | 'present' | 'unreadable';
  pickImage(source: ImageSource): void;
  /** Takes a copy, so that deleting the batch's photo leaves the label intact. */
  copyPhoto(fileName: string): void;
  removeImage(): void;
  markUnreadable(): void;
}

/** Manages the form's image file. A file that the user did not save is removed. */
export function useLabelImage(control: LabelFormControl): LabelImage {
  const { t } = useTranslation();
  const services = useServices();
  const { fileSystem } = services;
  const showToast = useShowToast();
  const pickImages = useImagePicker();
  const { value: imageFile, onChange } = useController({ control, name: 'imageFile' }).field;
  const [unreadableFile, setUnreadableFile] = useState<string | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  useEffect(() => {
    if (imageFile === null) return undefined;
    return () => void releaseLabelImage(services, imageFile);
  }, [services, imageFile]);

  async function adoptImage(sourcePath: string): Promise<void> {
    const fileName = await storeImageCopy(fileSystem, sourcePath);
    if (isMounted.current) onChange(fileName);
    else await releaseLabelImage(services, fileName);
  }

  async function adoptPickedImage(source: ImageSource): Promise<void> {
    const [path] = await pickImages(source, 1);
    if (path !== undefined) await adoptImage(path).finally(() => fileSystem.removePath(path));
  }

  const reportFailure = (): void => showToast({ message: t('labels.image.failed'), isError: true });
  const fileStatus = imageFile === unreadableFile ? 'unreadable' : 'present';

  return {
    status: imageFile === null ? 'none' : fileStatus,
    pickImage: source => void adoptPickedImage(source).catch(reportFailure),
    copyPhoto: fileName => void adoptImage(getImagePath(fileSystem, fileName)).catch(reportFailure),
    removeImage: () => onChange(null),
    markUnreadable: () => setUnreadableFile(imageFile),
  };
}
