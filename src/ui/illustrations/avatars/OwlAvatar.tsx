import Svg, { Circle, Path } from 'react-native-svg';

export function OwlAvatar({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="48" fill="#D9E8EE" />
      <Path
        d="M22 20q10 7 26 7t26-7q4 14 3 31c0 18-12 29-29 29S19 69 19 51q-1-17 3-31z"
        fill="#54788C"
      />
      <Circle cx="36" cy="49" r="13" fill="#FFF8EE" />
      <Circle cx="60" cy="49" r="13" fill="#FFF8EE" />
      <Circle cx="37" cy="49" r="5" fill="#2B211A" />
      <Circle cx="38" cy="47.9" r="1" fill="#FFF" />
      <Circle cx="59" cy="49" r="5" fill="#2B211A" />
      <Circle cx="60" cy="47.9" r="1" fill="#FFF" />
      <Path
        d="m48 55 5 4-5 8-5-8z"
        fill="#F2B134"
        stroke="#F2B134"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        d="M34 70q3 3 6 0m16 0q3 3 6 0"
        fill="none"
        stroke="#A9C3D1"
        strokeWidth="2"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
