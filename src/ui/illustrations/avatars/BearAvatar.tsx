import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function BearAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#FBE7B2" />
      <Circle cx="27" cy="30" r="11" fill="#96603A" />
      <Circle cx="69" cy="30" r="11" fill="#96603A" />
      <Circle cx="27" cy="30" r="5.5" fill="#E2B48A" />
      <Circle cx="69" cy="30" r="5.5" fill="#E2B48A" />
      <Ellipse cx="48" cy="52" rx="29" ry="27" fill="#AC7245" />
      <Ellipse cx="48" cy="62" rx="13" ry="11" fill="#F3D9B8" />
      <Circle cx="36" cy="47" r="3.2" fill="#2B211A" />
      <Circle cx="37" cy="45.9" r="1" fill="#FFF" />
      <Circle cx="60" cy="47" r="3.2" fill="#2B211A" />
      <Circle cx="61" cy="45.9" r="1" fill="#FFF" />
      <Ellipse cx="48" cy="58" rx="4.6" ry="3.3" fill="#2B211A" />
      <Path
        d="M48 60v4m-5 1q5 4 10 0"
        fill="none"
        stroke="#2B211A"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
