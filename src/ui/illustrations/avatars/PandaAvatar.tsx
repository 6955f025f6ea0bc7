import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function PandaAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#CDE8DC" />
      <Circle cx="26" cy="31" r="11" fill="#38322E" />
      <Circle cx="70" cy="31" r="11" fill="#38322E" />
      <Ellipse cx="48" cy="53" rx="30" ry="26" fill="#FFFDF8" />
      <Ellipse cx="35.5" cy="51" rx="7" ry="9" fill="#38322E" transform="rotate(22 35.5 51)" />
      <Ellipse cx="60.5" cy="51" rx="7" ry="9" fill="#38322E" transform="rotate(-22 60.5 51)" />
      <Circle cx="37" cy="50" r="2.5" fill="#FFF" />
      <Circle cx="59" cy="50" r="2.5" fill="#FFF" />
      <Ellipse cx="48" cy="61" rx="4.2" ry="3" fill="#2B211A" />
      <Path
        d="M43 67q5 4 10 0"
        fill="none"
        stroke="#2B211A"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
