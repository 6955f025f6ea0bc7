export const tintClassNames = {
  orange: 'bg-tint-orange',
  green: 'bg-tint-green',
  yellow: 'bg-tint-yellow',
  blue: 'bg-tint-blue',
  purple: 'bg-tint-purple',
  surface: 'bg-surface',
} as const;

export type Tint = keyof typeof tintClassNames;
