import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function CatAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#ECDDF0" />
      <Path
        d="M22 46 24 19l19 12zM74 46l-2-27-19 12z"
        fill="#8D8791"
        stroke="#8D8791"
        strokeWidth="5"
        strokeLinejoin="round"
      />
      <Path d="m27 36 1-11 8 6zM69 36l-1-11-8 6z" fill="#F6B8B0" />
      <Ellipse cx="48" cy="54" rx="30" ry="25" fill="#A9A3AD" />
      <Path
        d="M48 30v8m-7-7 1 6m13-6-1 6"
        fill="none"
        stroke="#7A7480"
        strokeWidth="2.6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="36" cy="52" r="3.2" fill="#2B211A" />
      <Circle cx="37" cy="50.9" r="1" fill="#FFF" />
      <Circle cx="60" cy="52" r="3.2" fill="#2B211A" />
      <Circle cx="61" cy="50.9" r="1" fill="#FFF" />
      <Ellipse cx="29" cy="60" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Ellipse cx="67" cy="60" rx="4.2" ry="2.8" fill="#F59B8B" opacity=".7" />
      <Path
        d="M45 58h6l-3 3.5z"
        fill="#D9706A"
        stroke="#D9706A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        d="M41 65q3.5 3 7-1 3.5 4 7 1"
        fill="none"
        stroke="#2B211A"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
