import { colors, toneColors } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
/** The opacity of a badge's fill, which is the strongest tint behind text. */
const BADGE_TINT_ALPHA = 0.14;

function parseChannels(color) {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16) / 255);
}

/** WCAG 2 relative luminance. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The theme is dark, so the text is the lighter colour. */
function calculateContrast(textChannels, surfaceChannels) {
  return (calculateLuminance(textChannels) + 0.05) / (calculateLuminance(surfaceChannels) + 0.05);
}

const TEXT_COLORS = ['text', 'textSoft', 'accent', 'success', 'warning', 'danger'];
const TEXT_COLORS_BY_SURFACE = {
  background: [...TEXT_COLORS, 'textSecondary'],
  sunken: [...TEXT_COLORS, 'textSecondary'],
  card: [...TEXT_COLORS, 'textSecondary', 'placeholder'],
  elevated: TEXT_COLORS,
  primary: ['text'],
};

test.each(
  Object.entries(TEXT_COLORS_BY_SURFACE).flatMap(([surface, textColors]) =>
    textColors.map(textColor => [textColor, surface]),
  ),
)('%s on %s has a contrast of at least 4.5', (textColor, surface) => {
  expect(
    calculateContrast(parseChannels(colors[textColor]), parseChannels(colors[surface])),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.keys(toneColors))('a %s badge on a card has a contrast of at least 4.5', tone => {
  const textChannels = parseChannels(toneColors[tone]);
  const fillChannels = parseChannels(colors.card).map(
    (value, index) => value + (textChannels[index] - value) * BADGE_TINT_ALPHA,
  );
  expect(calculateContrast(textChannels, fillChannels)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
