import Svg, { Circle, Path } from 'react-native-svg';

export function CompassIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="46" fill="#3F6F8A" />
      <Circle cx="48" cy="48" r="37" fill="#FFF8EE" />
      <Path
        d="M48 16v5m0 54v5M16 48h5m54 0h5"
        fill="none"
        stroke="#8FB2BB"
        strokeWidth="3"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M66 30 55 55 41 41z"
        fill="#EE6A2C"
        stroke="#EE6A2C"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Path
        d="m30 66 11-25 14 14z"
        fill="#4F87A6"
        stroke="#4F87A6"
        strokeWidth="3"
        strokeLinejoin="round"
      />
      <Circle cx="48" cy="48" r="4.5" fill="#FFF8EE" />
    </Svg>
  );
}
