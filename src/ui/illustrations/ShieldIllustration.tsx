import Svg, { Path, Polygon } from 'react-native-svg';

export function ShieldIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M48 6c11 8 22 11 35 12v28c0 21-14 37-35 45C27 83 13 67 13 46V18c13-1 24-4 35-12z"
        fill="#4F87A6"
      />
      <Path d="M48 6c11 8 22 11 35 12v28c0 21-14 37-35 45z" fill="#3F6F8A" />
      <Polygon
        points="48.0,30.0 53.0,40.1 64.2,41.7 56.1,49.6 58.0,60.8 48.0,55.5 38.0,60.8 39.9,49.6 31.8,41.7 43.0,40.1"
        fill="#FFF8EE"
        stroke="#FFF8EE"
        strokeWidth="5"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
