import { palettes } from '@/theme/tokens';

/** WCAG 2 relative luminance of a #rrggbb color. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ page, card, raised, text, accent, onAccent, tones }) {
  const pairs = [[onAccent, accent]];
  for (const { ink, tint } of Object.values(tones)) {
    for (const background of [page, card, raised, tint]) {
      pairs.push([ink, background], [text, background]);
    }
  }
  return pairs;
}

test.each(['dark', 'light'])('all text in the %s palette has 4.5:1 contrast', scheme => {
  expect(listTextPairs(palettes[scheme]).filter(pair => calculateContrast(pair) < 4.5)).toEqual([]);
});
