const LIGHT_TEXT = '#FFFAF2';
const DARK_TEXT = '#231F1C';

/** Colours of business cards and invoices. They are printed, so no theme changes them. */
export const cardColors = {
  ocean: { background: '#2F5F78', text: LIGHT_TEXT },
  forest: { background: '#3C5A2A', text: LIGHT_TEXT },
  plum: { background: '#663B78', text: LIGHT_TEXT },
  brick: { background: '#933C16', text: LIGHT_TEXT },
  midnight: { background: '#2B3152', text: LIGHT_TEXT },
  berry: { background: '#962A52', text: LIGHT_TEXT },
  sunshine: { background: '#F9C440', text: DARK_TEXT },
  tangerine: { background: '#F8A664', text: DARK_TEXT },
  rose: { background: '#F6AFA6', text: DARK_TEXT },
  lilac: { background: '#D3B8E6', text: DARK_TEXT },
  sky: { background: '#A5D2EC', text: DARK_TEXT },
  mint: { background: '#A9DCC0', text: DARK_TEXT },
} as const;
