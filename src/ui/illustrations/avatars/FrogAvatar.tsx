import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function FrogAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#E1EECC" />
      <Circle cx="32" cy="35" r="12" fill="#7FAE4A" />
      <Circle cx="64" cy="35" r="12" fill="#7FAE4A" />
      <Ellipse cx="48" cy="56" rx="32" ry="22" fill="#7FAE4A" />
      <Circle cx="32" cy="35" r="7.5" fill="#FFF8EE" />
      <Circle cx="64" cy="35" r="7.5" fill="#FFF8EE" />
      <Circle cx="32.5" cy="35" r="3.8" fill="#2B211A" />
      <Circle cx="33.5" cy="33.9" r="1" fill="#FFF" />
      <Circle cx="63.5" cy="35" r="3.8" fill="#2B211A" />
      <Circle cx="64.5" cy="33.9" r="1" fill="#FFF" />
      <Ellipse cx="26" cy="57" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Ellipse cx="70" cy="57" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Path
        d="M35 58q13 12 26 0"
        fill="none"
        stroke="#2B211A"
        strokeWidth="2.6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
