import Svg, { Ellipse, Path, Polygon, Rect } from 'react-native-svg';

export function TrophyIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Ellipse cx="48" cy="91" rx="30" ry="4" fill="#2B211A" opacity=".1" />
      <Path
        d="M26 18H10c0 17 7 25 21 27M70 18h16c0 17-7 25-21 27"
        fill="none"
        stroke="#D9961A"
        strokeWidth="6"
        strokeLinejoin="round"
      />
      <Path d="M43 56h10l3 20H40z" fill="#D9961A" />
      <Path d="M24 10h48v24c0 15-10 26-24 26S24 49 24 34z" fill="#F9C440" />
      <Path
        d="M31 20v13q0 8 4 13"
        fill="none"
        stroke="#FFDD75"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Rect x="20" y="6" width="56" height="8" rx="4" fill="#D9961A" />
      <Polygon
        points="49,24 52,30.2 59,31.2 54,36 55.2,42.8 49,39.6 42.8,42.8 44,36 39,31.2 46,30.2"
        fill="#FFF8EE"
        stroke="#FFF8EE"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Rect x="28" y="73" width="40" height="18" rx="6" fill="#B4501E" />
      <Rect x="39" y="79" width="18" height="6" rx="3" fill="#FFDD75" />
    </Svg>
  );
}
