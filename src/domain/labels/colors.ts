export interface Palette {
  bgColor: string;
  textColor: string;
}

export const PALETTES = {
  claret: { bgColor: '#F4ECDD', textColor: '#5A1F33' },
  gold: { bgColor: '#141214', textColor: '#DDBB6E' },
  terracotta: { bgColor: '#FFFFFF', textColor: '#B8432A' },
  sage: { bgColor: '#E3EBD9', textColor: '#2F4F35' },
  kraft: { bgColor: '#CDA87C', textColor: '#2E1F12' },
  slate: { bgColor: '#FAF6EC', textColor: '#27455C' },
  honey: { bgColor: '#F6CB62', textColor: '#3A2410' },
  midnight: { bgColor: '#18234A', textColor: '#F1E4C3' },
  blush: { bgColor: '#F9E0DE', textColor: '#8A2846' },
  burgundy: { bgColor: '#5A1428', textColor: '#F6E7CE' },
  forest: { bgColor: '#17382C', textColor: '#EAD9A6' },
  ink: { bgColor: '#FFFFFF', textColor: '#161616' },
} satisfies Record<string, Palette>;

export const PALETTE_IDS = [
  'claret',
  'gold',
  'terracotta',
  'sage',
  'kraft',
  'slate',
  'honey',
  'midnight',
  'blush',
  'burgundy',
  'forest',
  'ink',
] as const satisfies (keyof typeof PALETTES)[];

export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** The WCAG minimum for large text. */
const MIN_CONTRAST_RATIO = 3;

/** `hue` is in degrees; `saturation` and `lightness` are percentages. */
export interface HslColor {
  hue: number;
  saturation: number;
  lightness: number;
}

export function isSamePalette(first: Palette, second: Palette): boolean {
  return first.bgColor === second.bgColor && first.textColor === second.textColor;
}

export function convertHexToHsl(color: string): HslColor {
  const [red, green, blue] = parseChannels(color);
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  const lightness = max - chroma / 2;
  if (chroma === 0) return { hue: 0, saturation: 0, lightness: 100 * lightness };

  let sector = (red - green) / chroma + 4;
  if (max === red) sector = (green - blue) / chroma + 6;
  else if (max === green) sector = (blue - red) / chroma + 2;
  return {
    hue: (60 * sector) % 360,
    saturation: (100 * chroma) / (1 - Math.abs(2 * lightness - 1)),
    lightness: 100 * lightness,
  };
}

export function convertHslToHex({ hue, saturation, lightness }: HslColor): string {
  const amplitude = (saturation / 100) * Math.min(lightness, 100 - lightness);
  const channels = [0, 8, 4].map(phase => {
    const position = (phase + hue / 30) % 12;
    const percent = lightness - amplitude * Math.max(-1, Math.min(position - 3, 9 - position, 1));
    return Math.round(percent * 2.55)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export function hasReadableContrast({ bgColor, textColor }: Palette): boolean {
  const ratio = (calculateLuminance(bgColor) + 0.05) / (calculateLuminance(textColor) + 0.05);
  return Math.max(ratio, 1 / ratio) >= MIN_CONTRAST_RATIO;
}

/** Returns the red, green and blue of a `#RRGGBB` colour, from 0 to 1. */
function parseChannels(color: string): [number, number, number] {
  const parseChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** The WCAG relative luminance. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color);
  const removeGamma = (channel: number): number =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  return 0.2126 * removeGamma(red) + 0.7152 * removeGamma(green) + 0.0722 * removeGamma(blue);
}
