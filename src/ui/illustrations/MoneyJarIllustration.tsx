import Svg, { Circle, Ellipse, Path, Polygon, Rect } from 'react-native-svg';

export function MoneyJarIllustration({ size }: { size: number }) {
  return (
    <Svg width={(size * 120) / 140} height={size} viewBox="0 0 120 140" aria-hidden>
      <Ellipse cx="60" cy="131" rx="46" ry="6" fill="#2B211A" opacity=".1" />
      <Path
        d="M34 22h52v8c12 6 20 16 20 32v44c0 14-10 24-24 24H38c-14 0-24-10-24-24V62c0-16 8-26 20-32z"
        fill="#EAF4F4"
        stroke="#8FB2BB"
        strokeWidth="3"
      />
      <Circle cx="34" cy="111" r="13" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="34.0,106.0 35.6,109.3 39.2,109.8 36.6,112.3 37.2,115.9 34.0,114.2 30.8,115.9 31.4,112.3 28.8,109.8 32.4,109.3"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Circle cx="60" cy="113" r="13" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="60.0,108.0 61.6,111.3 65.2,111.8 62.6,114.3 63.2,117.9 60.0,116.2 56.8,117.9 57.4,114.3 54.8,111.8 58.4,111.3"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Circle cx="86" cy="111" r="13" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="86.0,106.0 87.6,109.3 91.2,109.8 88.6,112.3 89.2,115.9 86.0,114.2 82.8,115.9 83.4,112.3 80.8,109.8 84.4,109.3"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Circle cx="46" cy="91" r="13" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="46.0,86.0 47.6,89.3 51.2,89.8 48.6,92.3 49.2,95.9 46.0,94.2 42.8,95.9 43.4,92.3 40.8,89.8 44.4,89.3"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Circle cx="73" cy="91" r="13" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="73.0,86.0 74.6,89.3 78.2,89.8 75.6,92.3 76.2,95.9 73.0,94.2 69.8,95.9 70.4,92.3 67.8,89.8 71.4,89.3"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Circle cx="90" cy="80" r="11" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="90.0,75.9 91.4,78.6 94.4,79.1 92.2,81.2 92.7,84.2 90.0,82.8 87.3,84.2 87.8,81.2 85.6,79.1 88.6,78.6"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Circle cx="31" cy="80" r="11" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="31.0,75.9 32.4,78.6 35.4,79.1 33.2,81.2 33.7,84.2 31.0,82.8 28.3,84.2 28.8,81.2 26.6,79.1 29.6,78.6"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Circle cx="60" cy="70" r="13" fill="#F9C440" stroke="#C98A14" strokeWidth="2" />
      <Polygon
        points="60.0,65.0 61.6,68.3 65.2,68.8 62.6,71.3 63.2,74.9 60.0,73.2 56.8,74.9 57.4,71.3 54.8,68.8 58.4,68.3"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Rect x="28" y="8" width="64" height="17" rx="7" fill="#B4501E" />
      <Path d="M24 62q0-13 10-20" fill="none" stroke="#FFF" strokeWidth="5" strokeLinecap="round" />
    </Svg>
  );
}
