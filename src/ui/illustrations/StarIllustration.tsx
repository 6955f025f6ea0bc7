import Svg, { Circle, Path, Polygon } from 'react-native-svg';

const STAR_POINTS =
  '48,10 59.8,33.8 86,37.6 67,56.2 71.5,82.4 48,70 24.5,82.4 29,56.2 10,37.6 36.2,33.8';

export function StarIllustration({ size, hasFace }: { size: number; hasFace?: boolean }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Polygon
        points={STAR_POINTS}
        fill="#F9C440"
        stroke="#D9961A"
        strokeWidth="14"
        strokeLinejoin="round"
      />
      <Polygon
        points={STAR_POINTS}
        fill="#F9C440"
        stroke="#F9C440"
        strokeWidth="9"
        strokeLinejoin="round"
      />
      {hasFace && (
        <>
          <Circle cx="39" cy="48" r="2.8" fill="#2B211A" />
          <Circle cx="57" cy="48" r="2.8" fill="#2B211A" />
          <Circle cx="33" cy="55" r="3.5" fill="#EE8572" opacity=".6" />
          <Circle cx="63" cy="55" r="3.5" fill="#EE8572" opacity=".6" />
          <Path
            d="M42 56q6 6 12 0"
            fill="none"
            stroke="#2B211A"
            strokeWidth="2.2"
            strokeLinecap="round"
          />
        </>
      )}
    </Svg>
  );
}
