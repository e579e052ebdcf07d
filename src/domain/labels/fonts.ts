export const FONT_IDS = [
  'playfairDisplay',
  'cinzel',
  'cormorantGaramond',
  'greatVibes',
  'josefinSans',
  'abrilFatface',
  'courierPrime',
] as const;
export type FontId = (typeof FONT_IDS)[number];

export const DEFAULT_FONT_ID: FontId = 'playfairDisplay';

interface LabelFont {
  /** The PostScript name, which is also the file name. */
  family: string;
  /** Multiplies every font size, so that all fonts look equally large. */
  sizeFactor: number;
  /** The distance between baselines, in em. */
  lineHeight: number;
}

export const LABEL_FONTS: Record<FontId, LabelFont> = {
  playfairDisplay: { family: 'PlayfairDisplay-SemiBold', sizeFactor: 1, lineHeight: 1.14 },
  cinzel: { family: 'Cinzel-SemiBold', sizeFactor: 0.92, lineHeight: 1.18 },
  cormorantGaramond: { family: 'CormorantGaramond-SemiBoldItalic', sizeFactor: 1.2, lineHeight: 1 },
  greatVibes: { family: 'GreatVibes-Regular', sizeFactor: 1.3, lineHeight: 1 },
  josefinSans: { family: 'JosefinSans-SemiBold', sizeFactor: 1, lineHeight: 1.14 },
  abrilFatface: { family: 'AbrilFatface-Regular', sizeFactor: 1, lineHeight: 1.1 },
  courierPrime: { family: 'CourierPrime-Bold', sizeFactor: 0.95, lineHeight: 1.12 },
};
