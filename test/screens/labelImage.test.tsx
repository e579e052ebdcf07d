import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { removeBatch } from '../../src/services/batches';
import { getImageDirectory, getImagePath } from '../../src/services/imageFiles';
import { BATCH_ID, buildLabelSettings, buildPhoto } from '../factories';
import { listLabels, renderLabelDesigner } from '../labelDesigner';
import { pressButton, pressTab } from '../renderApp';

const listImageNames = ({ fileSystem }) => fileSystem.listNames(getImageDirectory(fileSystem));

async function openImageTab(records = {}, fileNames = []) {
  const services = await renderLabelDesigner(records);
  for (const fileName of fileNames) {
    await services.fileSystem.writeFile(
      getImagePath(services.fileSystem, fileName),
      fileName,
      'utf8',
    );
  }
  await pressTab('Image');
  return services;
}

const openSavedImage = () =>
  openImageTab({ labelSettings: [buildLabelSettings({ imageFile: 'saved.jpg' })] }, ['saved.jpg']);

test.each(['Library', 'Camera'])('an image from %s is stored as the only file', async source => {
  const services = await openImageTab();

  await pressButton(source);
  await pressButton('Save');

  const [{ imageFile }] = await listLabels(services);
  expect([...services.fileSystem.files.keys()]).toEqual([
    getImagePath(services.fileSystem, imageFile),
  ]);
});

test("a batch photo is copied to the label's own file", async () => {
  const photo = buildPhoto({ caption: 'Harvest' });
  const services = await openImageTab({ photos: [photo] }, [photo.fileName]);

  await pressButton('Use photo: Harvest');
  await pressButton('Save');

  const [{ imageFile }] = await listLabels(services);
  expect(await listImageNames(services)).toEqual([photo.fileName, imageFile]);
});

test('saving a replacement removes the previous file', async () => {
  const services = await openSavedImage();

  await pressButton('Library');
  await pressButton('Save');

  const [{ imageFile }] = await listLabels(services);
  expect(imageFile).not.toBe('saved.jpg');
  expect(await listImageNames(services)).toEqual([imageFile]);
});

test('saving after Remove image removes the file', async () => {
  const services = await openSavedImage();

  await pressButton('Remove image');
  await pressButton('Save');

  expect(await listImageNames(services)).toEqual([]);
});

test('leaving without saving keeps the saved file and no other', async () => {
  const services = await openSavedImage();
  await pressButton('Library');
  await pressButton('Camera');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await listImageNames(services)).toEqual(['saved.jpg']);
});

test('leaving after a save keeps the new file', async () => {
  const services = await openImageTab();
  await pressButton('Library');
  await pressButton('Save');

  await pressButton('Back');

  expect(await listImageNames(services)).toHaveLength(1);
});

test("deleting the batch removes the label's file", async () => {
  const services = await openSavedImage();

  await removeBatch(services, BATCH_ID);

  expect(await listImageNames(services)).toEqual([]);
});

test('a photo whose file cannot be copied shows an error', async () => {
  await openImageTab({ photos: [buildPhoto()] });

  await pressButton('Use photo 1');

  expect(screen.getByText(/^That image couldn't be added/)).toBeOnTheScreen();
});

test('an unreadable image is reported and left out of the label', async () => {
  await openSavedImage();

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText(/image is missing or damaged/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
