import { vars } from 'nativewind';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { convertToKebabCase, type ThemeColors, themeColors, type ThemeName } from './colors';

function createVariables(colors: ThemeColors) {
  const entries = Object.entries(colors).map(([role, color]) => [
    `--color-${convertToKebabCase(role)}`,
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

const themeVariables = {
  light: createVariables(themeColors.light),
  dark: createVariables(themeColors.dark),
  gold: createVariables(themeColors.gold),
};

const ThemeContext = createContext<ThemeName>('light');

/** Applies a theme to everything inside it. Fills its parent. */
export function ThemeScope({ name, children }: { name: ThemeName; children: ReactNode }) {
  return (
    <ThemeContext value={name}>
      <View className="flex-1" style={themeVariables[name]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

/** For props that take a colour, such as an SVG fill. Everything else uses class names. */
export function useThemeColors(): ThemeColors {
  return themeColors[useThemeName()];
}
