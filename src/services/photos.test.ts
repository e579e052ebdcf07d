import { BATCH_ID, buildBatch, buildLabelSettings, buildPhoto } from '../../test/factories';
import { createTestServices } from '../../test/fakeDevice';
import { WRITE_STATEMENT_PATTERN } from '../../test/fakes/sqlDriver';
import { listPhotos } from '../database/photoRepository';
import { removeBatch } from './batches';
import { getImagePath, getThumbnailPath, removeOrphanedImages, storeImageCopy } from './imageFiles';
import { addPhotos, removePhoto, restorePhoto } from './photos';
import { findThumbnailUri } from './photoUris';

const SOURCE_PATH = '/cache/IMG_0001.jpg';

function createServices(records = {}) {
  const batches = [buildBatch(), buildBatch({ id: 'batch-2' })];
  return createTestServices({ records: { batches, ...records } });
}

async function addPhoto(services, content = 'image', batchId = BATCH_ID) {
  await services.fileSystem.writeFile(SOURCE_PATH, content, 'utf8');
  const [photo] = await addPhotos(services, { batchId, sourcePaths: [SOURCE_PATH] });
  await services.fileSystem.removePath(SOURCE_PATH);
  return photo;
}

function readImage({ fileSystem }, { fileName }) {
  return fileSystem.readFile(getImagePath(fileSystem, fileName), 'utf8');
}

const listPaths = ({ fileSystem }) => [...fileSystem.files.keys()];

describe('addPhotos', () => {
  test('of two photos named IMG_0001.jpg, deleting one batch leaves the other intact', async () => {
    const services = await createServices();
    await addPhoto(services, 'first', BATCH_ID);
    const otherPhoto = await addPhoto(services, 'second', 'batch-2');

    await removeBatch(services, BATCH_ID);

    expect(await readImage(services, otherPhoto)).toBe('second');
    expect(listPaths(services)).toHaveLength(1);
  });

  test('lists several photos in selection order', async () => {
    const services = await createServices();
    const sourcePaths = ['/cache/a.jpg', '/cache/b.jpg', '/cache/c.jpg'];
    for (const path of sourcePaths) await services.fileSystem.writeFile(path, path, 'utf8');

    await addPhotos(services, { batchId: BATCH_ID, sourcePaths });

    const photos = await listPhotos(services.database, BATCH_ID);
    expect(await Promise.all(photos.map(photo => readImage(services, photo)))).toEqual(sourcePaths);
  });

  test('a failed database write leaves only the source file', async () => {
    const services = await createServices();
    services.sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

    await expect(addPhoto(services)).rejects.toThrow();

    expect(listPaths(services)).toEqual([SOURCE_PATH]);
  });

  test('a failed second copy removes the first copy', async () => {
    const services = await createServices();
    await services.fileSystem.writeFile(SOURCE_PATH, 'image', 'utf8');
    const sourcePaths = [SOURCE_PATH, '/cache/missing.jpg'];

    await expect(addPhotos(services, { batchId: BATCH_ID, sourcePaths })).rejects.toThrow('ENOENT');

    expect(listPaths(services)).toEqual([SOURCE_PATH]);
  });
});

test('storeImageCopy removes a partial copy', async () => {
  const services = await createServices();
  const { fileSystem } = services;
  fileSystem.copyFile = async (_sourcePath, destinationPath) => {
    await fileSystem.writeFile(destinationPath, 'partial', 'utf8');
    throw new Error('ENOSPC');
  };

  await expect(storeImageCopy(fileSystem, SOURCE_PATH)).rejects.toThrow('ENOSPC');

  expect(listPaths(services)).toEqual([]);
});

describe('removePhoto', () => {
  test('leaves no image or thumbnail after the launch cleanup', async () => {
    const services = await createServices();
    const photo = await addPhoto(services);
    await findThumbnailUri(services, photo.fileName);

    await removePhoto(services, photo);
    await removeOrphanedImages(services);

    expect(listPaths(services)).toEqual([]);
  });

  test('keeps a file that a label references', async () => {
    const photo = buildPhoto();
    const services = await createServices({
      photos: [photo],
      labelSettings: [buildLabelSettings({ imageFile: photo.fileName })],
    });
    const { fileSystem } = services;
    await fileSystem.createDirectory('/documents/images');
    await fileSystem.writeFile(getImagePath(fileSystem, photo.fileName), 'shared', 'utf8');

    await removePhoto(services, photo);

    expect(await readImage(services, photo)).toBe('shared');
  });

  test('keeps the file when the database write fails', async () => {
    const services = await createServices();
    const photo = await addPhoto(services);
    services.sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

    await expect(removePhoto(services, photo)).rejects.toThrow();

    expect(await readImage(services, photo)).toBe('image');
  });

  test('is reversed by restorePhoto', async () => {
    const services = await createServices();
    const photo = await addPhoto(services);

    await removePhoto(services, photo);
    await restorePhoto(services, photo);

    expect(await listPhotos(services.database, BATCH_ID)).toEqual([photo]);
    expect(await readImage(services, photo)).toBe('image');
  });
});

describe('findThumbnailUri', () => {
  test('creates one thumbnail for concurrent requests', async () => {
    const services = await createServices();
    const { fileName } = await addPhoto(services);
    const createThumbnail = jest.spyOn(services.imagePicker, 'createThumbnail');

    const uris = await Promise.all([1, 2].map(() => findThumbnailUri(services, fileName)));

    const expectedUri = `file://${getThumbnailPath(services.fileSystem, fileName)}`;
    expect(uris).toEqual([expectedUri, expectedUri]);
    expect(createThumbnail).toHaveBeenCalledTimes(1);
  });

  test('falls back to the full image when the creation fails', async () => {
    const services = await createServices();
    const { fileName } = await addPhoto(services);
    services.fileSystem.shouldFailWrites = true;

    const expectedUri = `file://${getImagePath(services.fileSystem, fileName)}`;
    expect(await findThumbnailUri(services, fileName)).toBe(expectedUri);
  });

  test('returns null for a missing image', async () => {
    expect(await findThumbnailUri(await createServices(), 'missing.jpg')).toBeNull();
  });
});
