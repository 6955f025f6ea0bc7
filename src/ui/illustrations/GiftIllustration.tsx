import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

export function GiftLidIllustration({ width }: { width: number }) {
  return (
    <Svg width={width} height={(width * 44) / 96} viewBox="0 0 96 44" aria-hidden>
      <Path
        d="M48 26C40 4 20 2 22 15c1 9 14 11 26 11zM48 26C56 4 76 2 74 15c-1 9-14 11-26 11z"
        fill="none"
        stroke="#F9C440"
        strokeWidth="6"
        strokeLinejoin="round"
      />
      <Rect x="6" y="26" width="84" height="18" rx="6" fill="#B48AC4" />
      <Rect x="40" y="26" width="16" height="18" fill="#F9C440" />
    </Svg>
  );
}

export function GiftBoxIllustration({ width }: { width: number }) {
  return (
    <Svg width={width} height={(width * 58) / 96} viewBox="0 0 96 58" aria-hidden>
      <Ellipse cx="48" cy="53" rx="42" ry="4" fill="#2B211A" opacity=".1" />
      <Path d="M12 0h72v44a9 9 0 0 1-9 9H21a9 9 0 0 1-9-9z" fill="#9A6BAE" />
      <Rect x="40" width="16" height="53" fill="#F9C440" />
      <Rect x="12" width="72" height="5" fill="#2B211A" opacity=".12" />
    </Svg>
  );
}
