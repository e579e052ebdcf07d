/** Label coordinates are pixels of the exported image: 3⅓ × 4 in at 300 dpi. */
export const LABEL_WIDTH = 1000;
export const LABEL_HEIGHT = 1200;

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** The opening through which a template shows the user's image. */
export interface ImageWindow {
  bounds: Box;
  /** SVG path data that lies inside `bounds`. */
  outline: string;
}

/** Returns a box that is centred horizontally on the label. */
export function createCenteredBox(width: number, top: number, bottom: number): Box {
  return { x: (LABEL_WIDTH - width) / 2, y: top, width, height: bottom - top };
}

export function createOvalWindow(centerY: number, radiusX: number, radiusY = radiusX): ImageWindow {
  const bounds = createCenteredBox(2 * radiusX, centerY - radiusY, centerY + radiusY);
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return {
    bounds,
    outline: `M${bounds.x} ${centerY}${arc} ${bounds.width} 0${arc} ${-bounds.width} 0Z`,
  };
}

/** `degrees` runs clockwise from 12 o'clock. */
export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

/** Returns SVG path data for straight segments through `points`. */
export function createPolylinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createHexagonPath(center: Point, radius: number): string {
  const corners = [0, 60, 120, 180, 240, 300].map(angle => getPolarPoint(center, radius, angle));
  return `${createPolylinePath(corners)}Z`;
}
