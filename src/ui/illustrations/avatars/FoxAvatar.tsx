import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function FoxAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#FFE1D0" />
      <Path
        d="M21 46 22 18l21 13zM75 46 74 18 53 31z"
        fill="#D9662B"
        stroke="#D9662B"
        strokeWidth="5"
        strokeLinejoin="round"
      />
      <Path d="m26 36 .5-11 9 6zM70 36l-.5-11-9 6z" fill="#7A3413" />
      <Path
        d="M48 28c18 0 30 11 32 27-7 14-20 23-32 23S23 69 16 55c2-16 14-27 32-27z"
        fill="#EC7F3A"
      />
      <Path
        d="M16 55c13-3 25 1 32 11 7-10 19-14 32-11-7 14-20 23-32 23S23 69 16 55z"
        fill="#FFF8EE"
      />
      <Circle cx="36" cy="50" r="3.2" fill="#2B211A" />
      <Circle cx="37" cy="48.9" r="1" fill="#FFF" />
      <Circle cx="60" cy="50" r="3.2" fill="#2B211A" />
      <Circle cx="61" cy="48.9" r="1" fill="#FFF" />
      <Ellipse cx="48" cy="65" rx="4.6" ry="3.4" fill="#2B211A" />
      <Path
        d="M43 71q5 3.5 10 0"
        fill="none"
        stroke="#2B211A"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
