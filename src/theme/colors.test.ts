import { themeColors } from './colors';

const TEXT_ROLES = ['text', 'textSecondary', 'primary', 'success', 'danger'];
const GROUND_ROLES = [
  'background',
  'surface',
  'tintOrange',
  'tintGreen',
  'tintYellow',
  'tintBlue',
  'tintPurple',
];

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(themeColors))('%s theme', (_name, colors) => {
  test.each(TEXT_ROLES)('%s reaches 4.5:1 on every ground', (role) => {
    const failingGrounds = GROUND_ROLES.filter(
      (ground) => calculateContrast(colors[role], colors[ground]) < 4.5,
    );

    expect(failingGrounds).toEqual([]);
  });

  test.each(['primary', 'danger', 'text'])('onPrimary reaches 4.5:1 on %s', (role) => {
    expect(calculateContrast(colors.onPrimary, colors[role])).toBeGreaterThanOrEqual(4.5);
  });

  test('inputBorder reaches 3:1 on surface', () => {
    expect(calculateContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
