import Svg, { Circle, Path } from 'react-native-svg';

export function FlameIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M50 4c3 15 13 21 21 31 6 7 10 15 10 25 0 19-15 32-33 32S15 79 15 61c0-12 5-21 12-28 1 6 3 9 7 11C33 27 39 13 50 4z"
        fill="#EE6A2C"
      />
      <Path
        d="M50 31c3 10 20 18 20 36 0 13-10 21-22 21s-22-8-22-20c0-7 3-12 7-16 1 3 3 5 6 5 0-10 4-20 11-26z"
        fill="#FDBA3B"
      />
      <Circle cx="40" cy="68" r="2.8" fill="#2B211A" />
      <Circle cx="41" cy="66.9" r="1" fill="#FFF" />
      <Circle cx="56" cy="68" r="2.8" fill="#2B211A" />
      <Circle cx="57" cy="66.9" r="1" fill="#FFF" />
      <Path
        d="M43 75q5 5 10 0"
        fill="none"
        stroke="#2B211A"
        strokeWidth="2.2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
