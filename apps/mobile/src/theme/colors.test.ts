import { gradients, HUES } from './colors';
import { elevatedThemes, themes } from './themes';

const MIN_CONTRAST_RATIO = 4.5;

// Each entry is a text color and the fills that it is drawn on. A fill lies on each base color.
const TEXT_FILLS = {
  text: [null, 'surface', 'noteBackground', 'primaryTint', 'selectedSegment'],
  textSecondary: [null, 'surface', 'primaryTint'],
  primary: [null, 'surface', 'primaryTint'],
  error: [null, 'surface', 'errorTint', 'voteBar'],
  successText: [null, 'successTint', 'voteBar'],
  noteText: [null, 'noteBackground'],
  onFill: ['primaryFill', 'badge', 'inverseSurface'],
  inverseAccent: ['inverseSurface'],
  onGradientAccent: ['onFill'],
};

/** Returns the RGB channels, from 0 to 1, of `layers` composited from bottom to top. */
function compositeLayers(layers) {
  return layers.reduce(
    (below, color) => {
      const [red, green, blue, alpha = 1] = color
        .match(/\w\w/g)
        .map((hex) => parseInt(hex, 16) / 255);
      return [red, green, blue].map((value, index) => value * alpha + below[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, ...backgroundLayers) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s palette', (colorScheme) => {
  test.each([
    ['background', themes],
    ['groupedBackground', themes],
    ['card', elevatedThemes],
  ])('text on %s reaches 4.5:1', (baseName, themesByScheme) => {
    const { colors } = themesByScheme[colorScheme];

    const failingPairs = Object.entries(TEXT_FILLS)
      .flatMap(([text, fills]) => fills.map((fill) => ({ text, fill: fill ?? baseName })))
      .filter(
        ({ text, fill }) =>
          getContrastRatio(colors[text], colors[baseName], colors[fill]) < MIN_CONTRAST_RATIO,
      );

    expect(failingPairs).toEqual([]);
  });

  test.each(['background', 'groupedBackground', 'card'])('a star on %s reaches 3:1', (baseName) => {
    const { colors } = themes[colorScheme];

    expect(getContrastRatio(colors.ratingOutline, colors[baseName])).toBeGreaterThanOrEqual(3);
  });

  test('avatar initials reach 4.5:1', () => {
    const { avatarColors } = themes[colorScheme];
    const ratios = HUES.map((hue) =>
      getContrastRatio(avatarColors[hue].text, avatarColors[hue].background),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('white text reaches 4.5:1 on the brand gradients and on their controls', () => {
    const { onFill, onGradientFill } = themes[colorScheme].colors;
    const ratios = [...gradients.brand, ...gradients.pick].flatMap((stop) => [
      getContrastRatio(onFill, stop),
      getContrastRatio(onFill, stop, onGradientFill),
    ]);

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
