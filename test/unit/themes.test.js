import { MOODS } from "../../constants/moods";
import { FIXED_COLORS, THEMES } from "../../constants/themes";

const TEXT_TOKENS = ["ink", "inkSoft", "accent", "danger"];
const BACKGROUND_TOKENS = ["page", "sheet", "well", "accentSoft"];

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.values(THEMES))("every text color of $label reaches 4.5:1", (theme) => {
  const { colors, moodColors } = theme;
  const colorPairs = [
    ...TEXT_TOKENS.flatMap((text) =>
      BACKGROUND_TOKENS.map((token) => [colors[text], colors[token]])
    ),
    ...MOODS.map((mood) => [colors.onTint, moodColors[mood]]),
    [colors.onAccent, colors.accent],
    [colors.onAccent, colors.danger],
    [FIXED_COLORS.viewerForeground, FIXED_COLORS.viewerBackground]
  ];

  expect(colorPairs.filter((colorPair) => computeContrast(colorPair) < 4.5)).toEqual([]);
});
