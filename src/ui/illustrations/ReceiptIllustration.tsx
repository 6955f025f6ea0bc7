import Svg, { Circle, Path, Rect } from 'react-native-svg';

export function ReceiptIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M18 10a6 6 0 0 1 6-6h48a6 6 0 0 1 6 6v82l-10-6-10 6-10-6-10 6-10-6-10 6z"
        fill="#FFFDF8"
        stroke="#8FB2BB"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Rect x="27" y="15" width="28" height="8" rx="4" fill="#EC7F3A" />
      <Path
        d="M29 35h22M61 35h6M29 46h17M61 46h6M29 57h24M29 72h14"
        stroke="#CBDDE1"
        strokeWidth="4"
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function CheckSealIllustration({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx="48" cy="48" r="46" fill="#5E8F35" />
      <Circle
        cx="48"
        cy="48"
        r="37"
        fill="none"
        stroke="#E1EECC"
        strokeWidth="3"
        strokeDasharray="1 7.3"
        strokeLinecap="round"
      />
      <Path
        d="M30 49l13 13 24-26"
        fill="none"
        stroke="#FFF8EE"
        strokeWidth="9"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
