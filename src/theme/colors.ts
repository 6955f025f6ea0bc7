/** Colour roles. Tailwind exposes each in kebab case, as in `bg-tint-orange`. */
export const themeColors = {
  light: {
    background: '#F7EDDC',
    surface: '#FFFAF2',
    border: '#E4D8C4',
    inputBorder: '#8F8471',
    text: '#231F1C',
    textSecondary: '#645C50',
    primary: '#A3461A',
    onPrimary: '#FFFFFF',
    success: '#47632A',
    danger: '#A5301F',
    tintOrange: '#FFE1D0',
    tintGreen: '#E1EECC',
    tintYellow: '#FBE7B2',
    tintBlue: '#D9E8EE',
    tintPurple: '#ECDDF0',
  },
  dark: {
    background: '#191512',
    surface: '#29231E',
    border: '#40372F',
    inputBorder: '#8F8471',
    text: '#FBF1E6',
    textSecondary: '#C9BEAD',
    primary: '#F6A06B',
    onPrimary: '#231F1C',
    success: '#BFD69A',
    danger: '#F8A08C',
    tintOrange: '#4A2A1A',
    tintGreen: '#2F3A20',
    tintYellow: '#453614',
    tintBlue: '#22363F',
    tintPurple: '#3B2B41',
  },
  gold: {
    background: '#FAD977',
    surface: '#FFF7DF',
    border: '#E2B94A',
    inputBorder: '#85631C',
    text: '#2B1D08',
    textSecondary: '#5C4617',
    primary: '#5E300C',
    onPrimary: '#FFE9A8',
    success: '#3C5622',
    danger: '#94281A',
    tintOrange: '#FFE1C4',
    tintGreen: '#E6EDC0',
    tintYellow: '#FFE9A8',
    tintBlue: '#DDE9E4',
    tintPurple: '#F0DFE2',
  },
} as const;

export type ThemeName = keyof typeof themeColors;
export type ColorRole = keyof typeof themeColors.light;
export type ThemeColors = Record<ColorRole, string>;

/** Fills for charts and decoration. They are the same in every theme and never carry text. */
export const accentColors = {
  orange: '#EC7F3A',
  yellow: '#F9C440',
  green: '#7FAE4A',
  blue: '#4F87A6',
  purple: '#B48AC4',
  coral: '#EE8572',
  white: '#FFFFFF',
} as const;

export function convertToKebabCase(role: string): string {
  return role.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
