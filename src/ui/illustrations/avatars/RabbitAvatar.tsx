import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

export function RabbitAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#FAD5D8" />
      <Rect x="29" y="8" width="15" height="42" rx="7.5" fill="#FFFDF8" />
      <Rect x="52" y="8" width="15" height="42" rx="7.5" fill="#FFFDF8" />
      <Rect x="33.5" y="14" width="6" height="26" rx="3" fill="#F6B8B0" />
      <Rect x="56.5" y="14" width="6" height="26" rx="3" fill="#F6B8B0" />
      <Ellipse cx="48" cy="61" rx="27" ry="23" fill="#FFFDF8" />
      <Circle cx="37" cy="58" r="3.2" fill="#2B211A" />
      <Circle cx="38" cy="56.9" r="1" fill="#FFF" />
      <Circle cx="59" cy="58" r="3.2" fill="#2B211A" />
      <Circle cx="60" cy="56.9" r="1" fill="#FFF" />
      <Ellipse cx="31" cy="66" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Ellipse cx="65" cy="66" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Ellipse cx="48" cy="64" rx="3" ry="2.2" fill="#D9706A" />
      <Path
        d="M42 70q3 3 6-1 3 4 6 1"
        fill="none"
        stroke="#2B211A"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
