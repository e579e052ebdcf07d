import { countPages, layOutSheet, type SheetOptions } from '../domain/labels/sheetLayout';

const CUT_MARK_THICKNESS_PT = 0.4;

/** Returns a PDF, as base64, whose every page is filled with the label. */
export async function createLabelSheetPdf(
  jpegBase64: string,
  { paperSize, labelCount, hasCutMarks }: SheetOptions,
): Promise<string> {
  // pdf-lib is large, so it is evaluated on first use and not at launch.
  const { degrees, PDFDocument, PrintScaling } = await import('pdf-lib');
  const { page: pageSize, labelBoxes, cutMarks } = layOutSheet(paperSize);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const image = await pdf.embedJpg(jpegBase64);

  for (let pageIndex = 0; pageIndex < countPages(labelCount); pageIndex += 1) {
    const page = pdf.addPage([pageSize.width, pageSize.height]);
    for (const { x, y, width, height } of labelBoxes) {
      // The image turns anticlockwise about its bottom-left corner, which is the box's bottom right.
      page.drawImage(image, { x: x + width, y, width: height, height: width, rotate: degrees(90) });
    }
    if (hasCutMarks) {
      cutMarks.forEach(mark => page.drawLine({ ...mark, thickness: CUT_MARK_THICKNESS_PT }));
    }
  }
  return pdf.saveAsBase64();
}
