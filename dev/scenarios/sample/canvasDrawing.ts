export type Context = OffscreenCanvasRenderingContext2D;

export const SCENE_WIDTH = 900;
export const SCENE_HEIGHT = 1200;

/** Returns a seeded generator of numbers from `min` to `max`, so that every run draws the same. */
export function createRandom(seed: number): (min: number, max: number) => number {
  let state = seed;
  return (min, max) => {
    state = (state * 48271) % 2147483647;
    return min + (state / 2147483647) * (max - min);
  };
}

export function addColorStops(gradient: CanvasGradient, colors: string[]): CanvasGradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** Fills the scene's width from `top` to `bottom` with a vertical gradient. */
export function fillBand(context: Context, top: number, bottom: number, colors: string[]): void {
  context.fillStyle = addColorStops(context.createLinearGradient(0, top, 0, bottom), colors);
  context.fillRect(0, top, SCENE_WIDTH, bottom - top);
}

/** Fills a circle with a radial gradient. A `lightOffset` above 0 shades it as a sphere. */
export function fillDisc(
  context: Context,
  [x, y, radius]: [number, number, number],
  colors: string[],
  lightOffset = 0,
): void {
  const offset = radius * lightOffset;
  const gradient = context.createRadialGradient(x - offset, y - offset, 0, x, y, radius);
  context.fillStyle = addColorStops(gradient, colors);
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

export function strokePath(context: Context, path: string, color: string, width: number): void {
  Object.assign(context, { strokeStyle: color, lineWidth: width, lineCap: 'round' });
  context.stroke(new Path2D(path));
}

/** Draws out-of-focus lights of the `#RRGGBB` colour `light` over a gradient. */
export function drawBokeh(context: Context, colors: string[], light: string, seed: number): void {
  const getRandom = createRandom(seed);
  fillBand(context, 0, SCENE_HEIGHT, colors);
  for (let index = 0; index < 46; index += 1) {
    const tint = `${light}${Math.round(getRandom(16, 60)).toString(16)}`;
    const [x, y] = [getRandom(0, SCENE_WIDTH), getRandom(0, 850)];
    fillDisc(context, [x, y, getRandom(30, 105)], [tint, tint, tint, tint, tint, `${light}00`]);
  }
}

export function drawTable(context: Context, top: number): void {
  const getRandom = createRandom(top);
  fillBand(context, top, SCENE_HEIGHT, ['#8A5C36', '#56351E', '#2B190E']);
  for (let y = top + 8; y < SCENE_HEIGHT; y += getRandom(6, 22)) {
    const grain = `M0 ${y}C300 ${y + getRandom(-9, 9)} 600 ${y + getRandom(-9, 9)} 900 ${y}`;
    strokePath(context, grain, '#1E0F062E', getRandom(1, 3));
  }
}

export function drawVignette(context: Context): void {
  fillDisc(context, [450, 580, 900], ['#00000000', '#00000000', '#00000040', '#000000B0']);
}
