import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ExportOutcome } from '../device/documentExchange';
import type { CaptureOptions } from '../device/viewCapture';
import { createExportFileName } from '../domain/fileNames';
import { LABEL_HEIGHT, LABEL_WIDTH } from '../domain/labels/geometry';
import type { SheetOptions } from '../domain/labels/sheetLayout';
import type { AppServices } from './appServices';
import { writeExportFile } from './exportFiles';
import { createLabelSheetPdf } from './labelSheetPdf';

interface LabelExport {
  /** The file's name, before it is made safe and given an extension. */
  title: string;
  /** Null exports a single image. */
  sheet: SheetOptions | null;
}

/** Renders `view`, which shows the label at print size, and opens the share sheet. */
export async function shareLabel(
  services: AppServices,
  view: RefObject<View | null>,
  { title, sheet }: LabelExport,
): Promise<ExportOutcome> {
  const { fileSystem, documents } = services;
  // pdf-lib embeds a JPEG as it is, but takes seconds to decode a PNG.
  const imageBase64 = await captureLabel(services, view, sheet ? 'jpg' : 'png');
  const content = sheet ? await createLabelSheetPdf(imageBase64, sheet) : imageBase64;

  const fileName = createExportFileName(title, sheet ? 'pdf' : 'png');
  const path = await writeExportFile(fileSystem, fileName, content, 'base64');
  return documents.shareDocument({ path, mimeType: sheet ? 'application/pdf' : 'image/png' });
}

/** Returns the image as base64. */
async function captureLabel(
  { viewCapture, fileSystem }: AppServices,
  view: RefObject<View | null>,
  format: CaptureOptions['format'],
): Promise<string> {
  const path = await viewCapture.captureView(view, {
    widthPx: LABEL_WIDTH,
    heightPx: LABEL_HEIGHT,
    format,
  });
  try {
    return await fileSystem.readFile(path, 'base64');
  } finally {
    await fileSystem.removePath(path);
  }
}
