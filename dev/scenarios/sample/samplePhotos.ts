import type { FileSystem } from '../../../src/device/fileSystem';
import type { Photo } from '../../../src/domain/records/photo';
import { getImageDirectory, getImagePath } from '../../../src/services/imageFiles';
import { encodeJpeg } from '../../standIns/imagePicker';
import {
  drawDemijohn,
  drawFermenter,
  drawHarvest,
  drawVine,
  drawWineGlass,
  type DrawScene,
  type Palette,
} from './photoScenes';
import { BATCH_AGES, type SampleBatchId } from './sampleBatches';
import { getDaysAgo } from './sampleTime';
import { drawVignette, SCENE_HEIGHT, SCENE_WIDTH } from './canvasDrawing';

const GRAPE: Palette = ['#8E86C4', '#40306E', '#170F2E'];
const RED_WINE: Palette = ['#E0466A', '#8A1436', '#33061A'];
const MEAD: Palette = ['#FFE08A', '#E39A22', '#8A4A0C'];
const WHITE_WINE: Palette = ['#FFF8CF', '#EBD77E', '#B2953A'];
const ROSE_WINE: Palette = ['#FFD2C4', '#F28C88', '#B8485A'];

type PhotoRow = [
  batchId: SampleBatchId,
  day: number,
  drawScene: DrawScene,
  palette: Palette,
  caption: string,
];

const PHOTO_ROWS: PhotoRow[] = [
  ['merlot', 0, drawVine, GRAPE, 'Picking day'],
  ['merlot', 0, drawHarvest, GRAPE, 'Destemmed'],
  ['merlot', 3, drawFermenter, RED_WINE, 'The cap is up'],
  ['merlot', 6, drawWineGlass, RED_WINE, 'First taste'],
  ['mead', 7, drawDemijohn, MEAD, 'Bubbling away'],
  ['mead', 80, drawWineGlass, MEAD, 'Nearly clear'],
  ['elderflower', 60, drawDemijohn, WHITE_WINE, 'After racking'],
  ['rose', 260, drawWineGlass, ROSE_WINE, 'In the garden'],
  ['zinfandel', 40, drawDemijohn, RED_WINE, 'Off the lees'],
];

export async function createSamplePhotos(fileSystem: FileSystem): Promise<Photo[]> {
  await fileSystem.createDirectory(getImageDirectory(fileSystem));
  return Promise.all(
    PHOTO_ROWS.map(async ([batchId, day, drawScene, palette, caption], index) => {
      const id = `${batchId}-photo-${index}`;
      const fileName = `${id}.jpg`;
      const jpegBase64 = await renderScene(drawScene, palette);
      await fileSystem.writeFile(getImagePath(fileSystem, fileName), jpegBase64, 'base64');
      const takenAt = getDaysAgo(BATCH_AGES[batchId] - day, 10 + index, 20);
      return { id, batchId, fileName, caption, takenAt };
    }),
  );
}

async function renderScene(drawScene: DrawScene, palette: Palette): Promise<string> {
  const canvas = new OffscreenCanvas(SCENE_WIDTH, SCENE_HEIGHT);
  // Software rendering avoids reading each scene back from the GPU.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  drawScene(context, palette);
  drawVignette(context);
  return (await encodeJpeg(canvas)).toString('base64');
}
