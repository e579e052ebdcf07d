import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { Image } from 'react-native';
import { buildBottleLot, buildLabelSettings, getDaysAgo } from '../factories';
import { US_LOCALE } from '../fakeDevice';
import { createImageHeader } from '../fakes/viewCapture';
import { renderLabelDesigner } from '../labelDesigner';
import { enterText, pressButton, pressRadio, pressTab, waitUntilIdle } from '../renderApp';

const EXPORT_ERROR_PATTERN = /^The label couldn't be exported/;

/** Presses the button, waits for the export to end and returns the last shared document. */
async function runExport({ documents }, buttonName) {
  await pressButton(buttonName);
  await waitUntilExportEnds();
  return documents.exportedDocuments.at(-1);
}

const waitUntilExportEnds = () =>
  waitFor(() => expect(screen.queryByTestId('labelCapture')).not.toBeOnTheScreen());

async function createPdf(services) {
  const { content } = await runExport(services, 'Create PDF');
  return PDFDocument.load(new Uint8Array(content));
}

test('Export image shares a PNG of 1000 × 1200 pixels', async () => {
  const services = await renderLabelDesigner();

  expect(await runExport(services, 'Export image')).toEqual({
    name: 'Backyard Merlot label.png',
    mimeType: 'image/png',
    content: createImageHeader({ widthPx: 1000, heightPx: 1200, format: 'png' }),
  });
});

test('a wine name cannot change the directory of the exported file', async () => {
  const services = await renderLabelDesigner();
  await pressTab('Text');
  await enterText('Wine name', '../50/50 blend');

  expect((await runExport(services, 'Export image')).name).toBe('50 50 blend label.png');
});

test('the capture waits until the image has loaded', async () => {
  const services = await renderLabelDesigner({
    labelSettings: [buildLabelSettings({ imageFile: 'label.jpg' })],
  });
  await pressButton('Export image');
  await waitUntilIdle();
  expect(services.documents.exportedDocuments).toEqual([]);

  fireEvent(within(screen.getByTestId('labelCapture')).UNSAFE_getByType(Image), 'load');
  await waitUntilExportEnds();

  expect(services.documents.exportedDocuments).toHaveLength(1);
});

test('a failed export shows an error', async () => {
  const services = await renderLabelDesigner();
  services.documents.exportOutcome = 'failed';

  await runExport(services, 'Export image');

  expect(screen.getByText(EXPORT_ERROR_PATTERN)).toBeOnTheScreen();
});

test('a cancelled share sheet shows no error', async () => {
  const services = await renderLabelDesigner();
  services.documents.exportOutcome = 'cancelled';

  await runExport(services, 'Export image');

  expect(screen.queryByText(EXPORT_ERROR_PATTERN)).not.toBeOnTheScreen();
});

test('the sheet has enough pages for the latest lot', async () => {
  const services = await renderLabelDesigner({
    bottleLots: [
      buildBottleLot({ bottledAt: getDaysAgo(5) }),
      buildBottleLot({ countStart: 13, countLeft: 2 }),
    ],
  });
  await pressButton(/^Print a sheet/);

  expect((await createPdf(services)).getPageCount()).toBe(3);
});

test('the sheet is Letter in the United States', async () => {
  const services = await renderLabelDesigner({}, { locale: US_LOCALE });
  await pressButton('Print labels');

  expect((await createPdf(services)).getPage(0).getSize()).toEqual({ width: 612, height: 792 });
});

test('cut marks add drawing to the page', async () => {
  const services = await renderLabelDesigner();
  await pressButton('Print labels');
  const plainSheet = await runExport(services, 'Create PDF');

  await pressButton('Print labels');
  await pressRadio('On');
  const markedSheet = await runExport(services, 'Create PDF');

  expect(markedSheet.content.length).toBeGreaterThan(plainSheet.content.length + 500);
});

test('a label count of 0 is refused', async () => {
  const services = await renderLabelDesigner();
  await pressButton('Print labels');
  await enterText('Labels needed', '0');

  expect(await runExport(services, 'Create PDF')).toBeUndefined();
  expect(screen.getByText('Enter a whole number from 1 to 3000')).toBeOnTheScreen();
});

test('closing the print sheet exports nothing', async () => {
  const services = await renderLabelDesigner();
  await pressButton('Print labels');

  expect(await runExport(services, 'Close')).toBeUndefined();
});
