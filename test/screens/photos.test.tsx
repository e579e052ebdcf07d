import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { photos } from '../../src/database/schema';
import { getImageDirectory, getImagePath, getThumbnailPath } from '../../src/services/imageFiles';
import { buildBatch, buildPhoto, getDaysAgo } from '../factories';
import { createTestServices } from '../fakeDevice';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import {
  enterText,
  launchApp,
  openBatch,
  pressButton,
  pressRadio,
  pressTab,
  waitUntilIdle,
} from '../renderApp';
import { renderBatchTab } from '../renderBatchTab';

/** Opens the tab with photos captioned "Picture 1" (the newest) to "Picture <photoCount>". */
async function openStoredPhotos(photoCount) {
  const records = Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({ caption: `Picture ${index + 1}`, takenAt: getDaysAgo(index) }),
  );
  const services = await createTestServices({
    records: { batches: [buildBatch()], photos: records },
  });
  const { fileSystem } = services;
  await fileSystem.createDirectory(getImageDirectory(fileSystem));
  for (const { fileName } of records) {
    await fileSystem.writeFile(getImagePath(fileSystem, fileName), 'image', 'utf8');
  }
  await launchApp(services);
  await openBatch();
  await pressTab('Photos');
  return services;
}

async function openViewer(photoCount, photoNumber) {
  const services = await openStoredPhotos(photoCount);
  await pressButton(new RegExp(`^Picture ${photoNumber},`));
  return services;
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
}

async function deleteVisiblePhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await waitUntilIdle();
}

const swipe = translationX => fireGesture('photoPan', [{ translationX: 0 }, { translationX }]);
const listPhotos = ({ database }) => database.select().from(photos);

function expectVisiblePhoto(caption) {
  expect(screen.getByRole('img', { name: new RegExp(`^${caption},`) })).toBeOnTheScreen();
}

describe('adding', () => {
  test('a new photo leaves only its image and its thumbnail', async () => {
    const services = await renderBatchTab('Photos');

    await takePhoto();

    const { fileSystem } = services;
    const [{ fileName }] = await listPhotos(services);
    expect([...fileSystem.files.keys()]).toEqual([
      getImagePath(fileSystem, fileName),
      getThumbnailPath(fileSystem, fileName),
    ]);
  });

  test('the toast opens the caption form', async () => {
    await renderBatchTab('Photos');

    await takePhoto();
    await pressButton('Add caption');
    await enterText('Caption', 'Press day');
    await pressButton('Save photo');

    expect(screen.getByRole('button', { name: 'Press day, 15 Oct' })).toBeOnTheScreen();
  });

  test('cancelling the picker adds nothing', async () => {
    const { imagePicker } = await renderBatchTab('Photos');
    imagePicker.status = 'cancelled';

    await takePhoto();

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('denied permission is explained with a link to settings', async () => {
    const { imagePicker, shell } = await renderBatchTab('Photos');
    imagePicker.status = 'denied';

    await takePhoto();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    await pressButton('Open settings');

    expect(shell.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('an unavailable camera is reported', async () => {
    const { imagePicker } = await renderBatchTab('Photos');
    imagePicker.status = 'unavailable';

    await takePhoto();

    expect(screen.getByText(/camera isn't available/)).toBeOnTheScreen();
  });

  test('a picker error is reported', async () => {
    const { imagePicker } = await renderBatchTab('Photos');
    jest.spyOn(imagePicker, 'pickImages').mockRejectedValue(new Error('Activity error'));

    await takePhoto();

    expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();
  });

  test('a failed write can be retried with the same photo', async () => {
    const services = await renderBatchTab('Photos');
    services.sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

    await takePhoto();
    services.sqlDriver.failingPattern = null;
    await pressButton('Try again');

    expect(await listPhotos(services)).toHaveLength(1);
  });

  test('discarding after a failed write leaves no file', async () => {
    const { sqlDriver, fileSystem } = await renderBatchTab('Photos');
    sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

    await takePhoto();
    await pressButton('Discard');

    expect([...fileSystem.files.keys()]).toEqual([]);
  });
});

test('1,000 photos create thumbnails only for the first page', async () => {
  const { fileSystem } = await openStoredPhotos(1000);

  expect(await fileSystem.listNames('/cache/thumbnails')).toHaveLength(24);
});

describe('the viewer', () => {
  test('mounts only the visible photo and its neighbours', async () => {
    await openViewer(9, 5);

    const images = screen
      .getAllByLabelText(/^Picture/, { includeHiddenElements: true })
      .filter(element => element.props.role === 'img');
    expect(images).toHaveLength(3);
  });

  test('a swipe shows the next photo', async () => {
    await openViewer(3, 1);

    await swipe(-400);

    expectVisiblePhoto('Picture 2');
  });

  test('a swipe before the first photo changes nothing', async () => {
    await openViewer(3, 1);

    await swipe(400);

    expectVisiblePhoto('Picture 1');
  });

  test('a drag on a zoomed photo does not change the page', async () => {
    await openViewer(3, 1);

    await fireGesture('photoDoubleTap', [{ x: 100, y: 100 }]);
    await swipe(-400);

    expectVisiblePhoto('Picture 1');
  });

  test('Previous works without a gesture', async () => {
    await openViewer(3, 3);

    await pressButton('Previous photo');

    expectVisiblePhoto('Picture 2');
  });

  test('follows a backdated photo to its new index', async () => {
    await openViewer(3, 1);

    await pressButton(/^Picture 1/);
    await pressButton('Date, Today');
    await pressRadio('1 Oct 2026');
    await pressButton('Save photo');

    expectVisiblePhoto('Picture 1');
    expect(screen.getByRole('heading', { name: '3 of 3' })).toBeOnTheScreen();
  });

  test('explains a missing file', async () => {
    await renderBatchTab('Photos', { records: { photos: [buildPhoto()] } });

    await pressButton('Photo, 15 Oct');

    expect(screen.getByText("This photo can't be shown")).toBeOnTheScreen();
  });

  test('cancelling the confirmation keeps the photo', async () => {
    const services = await openViewer(1, 1);

    await pressButton('Delete photo');
    await pressButton('Cancel');

    expect(await listPhotos(services)).toHaveLength(1);
  });

  test('deleting shows the next photo', async () => {
    await openViewer(3, 2);

    await deleteVisiblePhoto();

    expectVisiblePhoto('Picture 3');
  });

  test('Undo shows the deleted photo again', async () => {
    await openViewer(3, 2);

    await deleteVisiblePhoto();
    await pressButton('Undo');

    expectVisiblePhoto('Picture 2');
  });

  test('deleting the only photo returns to the batch', async () => {
    await openViewer(1, 1);

    await deleteVisiblePhoto();

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  });
});
