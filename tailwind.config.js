const path = require('node:path');

const { convertToKebabCase, themeColors } = require('./src/theme/colors');

const colorNames = Object.keys(themeColors.light).map(convertToKebabCase);

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours placeholders with gray.400.
      gray: { 400: 'var(--color-text-secondary)' },
      scrim: 'rgba(10, 8, 6, 0.55)',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    fontFamily: {
      heading: 'Alegreya_800ExtraBold',
      regular: 'Inter_400Regular',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
    },
    fontWeight: {},
    fontSize: {
      hero: ['52px', '60px'],
      display: ['44px', '50px'],
      title: ['30px', '36px'],
      heading: ['22px', '28px'],
      row: ['17px', '22px'],
      // A line height moves the text of a single-line input off centre on iOS.
      field: '17px',
      code: '28px',
      body: ['16px', '22px'],
      secondary: ['14px', '19px'],
      caption: ['12px', '16px'],
    },
    extend: {
      borderRadius: { card: '26px', field: '20px' },
      maxWidth: { content: '640px' },
    },
  },
};
