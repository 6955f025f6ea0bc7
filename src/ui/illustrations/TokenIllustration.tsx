import Svg, { Circle, Polygon } from 'react-native-svg';

export function TokenIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="51" r="43" fill="#C98A14" />
      <Circle cx="48" cy="46" r="43" fill="#F9C440" />
      <Circle cx="48" cy="46" r="32" fill="#FFDD75" />
      <Polygon
        points="48.0,28.5 53.6,39.8 66.1,41.6 57.0,50.4 59.2,62.9 48.0,57.0 36.8,62.9 39.0,50.4 29.9,41.6 42.4,39.8"
        fill="#D9961A"
        stroke="#D9961A"
        strokeWidth="6"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
