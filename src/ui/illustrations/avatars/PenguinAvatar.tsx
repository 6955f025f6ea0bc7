import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function PenguinAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#D5E0F5" />
      <Ellipse cx="48" cy="51" rx="30" ry="30" fill="#34404F" />
      <Path
        d="M48 44c-4-13-24-11-24 9 0 15 11 24 24 24s24-9 24-24c0-20-20-22-24-9z"
        fill="#FFFDF8"
      />
      <Circle cx="37" cy="52" r="3.2" fill="#2B211A" />
      <Circle cx="38" cy="50.9" r="1" fill="#FFF" />
      <Circle cx="59" cy="52" r="3.2" fill="#2B211A" />
      <Circle cx="60" cy="50.9" r="1" fill="#FFF" />
      <Ellipse cx="31" cy="61" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Ellipse cx="65" cy="61" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Path
        d="M42 59h12l-6 7z"
        fill="#F29A34"
        stroke="#F29A34"
        strokeWidth="3"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
