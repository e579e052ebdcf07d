import {
  addColorStops,
  createRandom,
  drawBokeh,
  drawTable,
  fillBand,
  fillDisc,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  strokePath,
  type Context,
} from './canvasDrawing';

/** The highlight, body and shadow colours of a wine or a berry, as `#RRGGBB`. */
export type Palette = [light: string, body: string, dark: string];
export type DrawScene = (context: Context, palette: Palette) => void;

const LEAF_PATH =
  'M0 0C-40-50-130-40-150 20l40 18-62 62 76 6-20 78 72-30L0 240l44-86 72 30-20-78 76-6-62-62 40-18C130-40 40-50 0 0z';
const DEMIJOHN_PATH =
  'M405 370v70c0 70-185 80-185 250v250q0 70 70 70h320q70 0 70-70V690c0-170-185-180-185-250v-70z';
const BOWL_PATH =
  'M325 270c-40 110-70 210-65 290 7 130 100 190 190 190s183-60 190-190c5-80-25-180-65-290z';

function drawBerry(context: Context, x: number, y: number, radius: number, palette: Palette): void {
  fillDisc(context, [x + 5, y + 8, radius * 1.25], ['#000000A0', '#00000070', '#00000000']);
  fillDisc(context, [x, y, radius], palette, 0.4);
  fillDisc(
    context,
    [x - radius * 0.38, y - radius * 0.42, radius * 0.24],
    ['#FFFFFF90', '#FFFFFF00'],
  );
}

/** Draws the glass shape `path`, filled with wine from `surfaceY` to `bottomY`. */
function drawFilledGlass(
  context: Context,
  path: string,
  [surfaceY, bottomY]: [number, number],
  [light, body, dark]: Palette,
): void {
  context.save();
  context.clip(new Path2D(path));
  fillBand(context, 0, SCENE_HEIGHT, ['#FFFFFF24', '#FFFFFF0A']);
  fillBand(context, surfaceY, bottomY, [body, body, dark]);
  fillDisc(
    context,
    [510, (surfaceY + bottomY) / 2 + 25, (bottomY - surfaceY) / 2],
    [`${light}B0`, `${light}00`],
  );
  context.fillStyle = `${light}D0`;
  context.fillRect(0, surfaceY - 5, SCENE_WIDTH, 10);
  context.filter = 'blur(22px)';
  strokePath(context, path, '#00000070', 46);
  context.restore();
  strokePath(context, path, '#FFFFFF80', 4);
}

function drawShadow(context: Context, y: number, halfWidth: number): void {
  context.filter = 'blur(16px)';
  strokePath(context, `M${450 - halfWidth} ${y}h${2 * halfWidth + 30}`, '#000000A0', 44);
  context.filter = 'none';
}

export const drawVine: DrawScene = (context, palette) => {
  const getRandom = createRandom(11);
  drawBokeh(context, ['#C9D77A', '#6C8F3A', '#24401C'], '#FFF6C0', 5);
  strokePath(context, 'M-20 230C250 130 560 220 920 110', '#4C3320', 30);
  strokePath(context, 'M440 180q30 80 10 190', '#6B6A2C', 14);
  for (const [x, y, angle] of [
    [230, 170, 0.7],
    [700, 160, -0.6],
    [60, 90, -0.2],
  ] as const) {
    context.save();
    context.translate(x, y);
    context.rotate(angle);
    context.scale(1.2, 1.2);
    context.fillStyle = addColorStops(context.createLinearGradient(0, 0, 60, 240), [
      '#2F5A22',
      '#8DB33F',
    ]);
    context.fill(new Path2D(LEAF_PATH));
    strokePath(context, 'M0 0v215M0 0l-100 165M0 0l100 165M0 0l-135 22M0 0l135 22', '#D5E58C70', 3);
    context.restore();
  }
  [1, 2, 3, 3, 4, 5, 5, 4, 3].forEach((berryCount, rowIndex) => {
    for (let index = 0; index < berryCount; index += 1) {
      const x = 450 + (index - (berryCount - 1) / 2) * 88 + getRandom(-14, 14);
      drawBerry(context, x, 950 - rowIndex * 72 + getRandom(-14, 14), getRandom(50, 58), palette);
    }
  });
};

export const drawHarvest: DrawScene = (context, palette) => {
  const getRandom = createRandom(23);
  fillBand(context, 0, SCENE_HEIGHT, [palette[2], '#0B060C']);
  for (let index = 0; index < 420; index += 1) {
    const [x, y] = [getRandom(0, SCENE_WIDTH), getRandom(0, SCENE_HEIGHT)];
    drawBerry(context, x, y, getRandom(44, 62), palette);
  }
  fillDisc(context, [250, 300, 750], ['#FFD9A038', '#FFD9A000']);
};

export const drawFermenter: DrawScene = (context, [light, body, dark]) => {
  const getRandom = createRandom(37);
  drawTable(context, 1);
  fillDisc(context, [470, 630, 500], ['#000000', '#000000', '#000000', '#000000', '#00000000']);
  fillDisc(context, [450, 600, 420], ['#FFFFFF', '#EFEAE2', '#BDB5AB'], 0.5);
  fillDisc(context, [450, 600, 385], [light, body, body, dark], 0.15);
  for (let index = 0; index < 1100; index += 1) {
    const [angle, distance] = [getRandom(0, 2 * Math.PI), 368 * getRandom(0, 1) ** 0.4];
    const [x, y] = [450 + Math.cos(angle) * distance, 600 + Math.sin(angle) * distance];
    const colors = index % 4 === 0 ? [body, dark] : ['#FFFFFF90', `${light}30`, '#FFD5E070'];
    fillDisc(context, [x, y, getRandom(3, 16)], colors, 0.4);
  }
};

export const drawDemijohn: DrawScene = (context, palette) => {
  const getRandom = createRandom(41);
  drawBokeh(context, ['#3B2A20', '#6A4526', '#1F140D'], '#FFC877', 17);
  drawTable(context, 900);
  drawShadow(context, 1005, 215);
  drawFilledGlass(context, DEMIJOHN_PATH, [560, 1010], palette);
  for (let index = 0; index < 70; index += 1) {
    const [x, y] = [getRandom(290, 610), getRandom(590, 980)];
    fillDisc(context, [x, y, getRandom(2, 6)], ['#FFFFFF10', '#FFFFFF70']);
  }
  strokePath(context, 'M335 560c-50 40-70 80-70 150v190', '#FFFFFF60', 13);
  strokePath(context, 'M450 340V215a22 22 0 0 1 44 0v55a22 22 0 0 0 44 0V175', '#FFFFFFA8', 14);
  context.fillStyle = addColorStops(context.createLinearGradient(400, 0, 500, 0), [
    '#E2B783',
    '#94683C',
  ]);
  context.fill(new Path2D('M400 328h100l-8 62h-84z'));
};

export const drawWineGlass: DrawScene = (context, palette) => {
  drawBokeh(context, ['#27354A', '#B9764A', '#F2B46B', '#3A2414'], '#FFE2A8', 29);
  drawTable(context, 920);
  drawShadow(context, 1020, 110);
  strokePath(context, 'M450 756v245', '#FFFFFF78', 13);
  context.fillStyle = '#FFFFFF55';
  context.fill(new Path2D('M450 975c10 25 130 20 130 40 0 26-260 26-260 0 0-20 120-15 130-40z'));
  drawFilledGlass(context, BOWL_PATH, [510, 750], palette);
  strokePath(context, 'M340 330c-25 75-45 150-44 220 2 50 20 90 50 120', '#FFFFFF70', 10);
};
