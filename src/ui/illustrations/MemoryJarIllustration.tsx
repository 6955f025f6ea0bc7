import Svg, { Ellipse, Path, Polygon, Rect } from 'react-native-svg';

export function MemoryJarIllustration({ size }: { size: number }) {
  return (
    <Svg width={(size * 120) / 140} height={size} viewBox="0 0 120 140" aria-hidden>
      <Ellipse cx="60" cy="131" rx="46" ry="6" fill="#2B211A" opacity=".1" />
      <Path
        d="M34 22h52v8c12 6 20 16 20 32v44c0 14-10 24-24 24H38c-14 0-24-10-24-24V62c0-16 8-26 20-32z"
        fill="#EAF4F4"
        stroke="#8FB2BB"
        strokeWidth="3"
      />
      <Polygon
        points="35.0,99.0 38.2,105.6 45.5,106.6 40.2,111.7 41.5,118.9 35.0,115.5 28.5,118.9 29.8,111.7 24.5,106.6 31.8,105.6"
        fill="#F9C440"
        stroke="#F9C440"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Path
        d="M0 9C-14 0-11-11-4-11q3 0 4 3 1-3 4-3c7 0 10 11-4 20z"
        fill="#EE8572"
        transform="translate(61 113) scale(1.25)"
      />
      <Polygon
        points="87.0,99.0 89.9,105.0 96.5,105.9 91.8,110.5 92.9,117.1 87.0,114.0 81.1,117.1 82.2,110.5 77.5,105.9 84.1,105.0"
        fill="#7FAE4A"
        stroke="#7FAE4A"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Path
        d="M0 9C-14 0-11-11-4-11q3 0 4 3 1-3 4-3c7 0 10 11-4 20z"
        fill="#B48AC4"
        transform="translate(38 84) scale(1.05)"
      />
      <Polygon
        points="63.0,75.0 66.2,81.6 73.5,82.6 68.2,87.7 69.5,94.9 63.0,91.5 56.5,94.9 57.8,87.7 52.5,82.6 59.8,81.6"
        fill="#EC7F3A"
        stroke="#EC7F3A"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Path
        d="M0 9C-14 0-11-11-4-11q3 0 4 3 1-3 4-3c7 0 10 11-4 20z"
        fill="#4F87A6"
        transform="translate(87 82) scale(1)"
      />
      <Polygon
        points="56.0,50.0 58.4,54.8 63.6,55.5 59.8,59.2 60.7,64.5 56.0,62.0 51.3,64.5 52.2,59.2 48.4,55.5 53.6,54.8"
        fill="#F9C440"
        stroke="#F9C440"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Polygon
        points="81.0,52.0 82.5,55.0 85.8,55.5 83.4,57.8 83.9,61.0 81.0,59.5 78.1,61.0 78.6,57.8 76.2,55.5 79.5,55.0"
        fill="#EE8572"
        stroke="#EE8572"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Rect x="28" y="8" width="64" height="17" rx="7" fill="#B4501E" />
      <Path d="M24 62q0-13 10-20" fill="none" stroke="#FFF" strokeWidth="5" strokeLinecap="round" />
    </Svg>
  );
}
