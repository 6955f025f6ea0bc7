import { useState } from 'react';
import { Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { translateMessage } from '@/i18n/translate';
import { cardColors } from '@/theme/cardColors';
import { Avatar, type AvatarName } from '@/ui/Avatar';

import { CARD_ICONS, type CardDesign } from './cardDesign';

// The standard card of 3.5 by 2 inches, in layout units of 0.01 inch.
const WIDTH = 350;
const HEIGHT = 200;
export const CARD_ASPECT_RATIO = WIDTH / HEIGHT;

interface CardProps {
  design: CardDesign;
  avatar: AvatarName;
}

function getNameSize(name: string): number {
  if (name.length <= 20) return 30;
  return name.length <= 28 ? 24 : 21;
}

/** The card at any `width`. It is an image, so it ignores the theme and the system's text size. */
export function CardArtwork({ design, avatar, width }: CardProps & { width: number }) {
  const scale = width / WIDTH;
  const colors = cardColors[design.color];
  const Glyph = CARD_ICONS[design.icon];
  const tagline = design.tagline.trim();
  const createTextStyle = (size: number, lineSpacing: number) => ({
    color: colors.text,
    fontSize: size * scale,
    lineHeight: size * lineSpacing * scale,
  });
  return (
    <View style={{ width, height: HEIGHT * scale, backgroundColor: colors.background }}>
      <Svg width={width} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={335} cy={45} r={85} fill={colors.text} opacity={0.1} />
        <Circle cx={350} cy={170} r={60} fill={colors.text} opacity={0.08} />
        <Circle cx={200} cy={34} r={14} fill={colors.text} opacity={0.1} />
      </Svg>
      <View className="absolute inset-0 justify-between" style={{ padding: 20 * scale }}>
        <View className="flex-row items-center justify-between">
          <Glyph size={38 * scale} color={colors.text} strokeWidth={2.25} />
          <Avatar name={avatar} size={50 * scale} />
        </View>
        <View style={{ gap: 2 * scale }}>
          <Text
            allowFontScaling={false}
            className="font-heading"
            style={createTextStyle(getNameSize(design.name), 1.15)}
          >
            {design.name.trim() || translateMessage('business.card.namePlaceholder')}
          </Text>
          {tagline !== '' && (
            <Text
              allowFontScaling={false}
              className="font-regular"
              style={createTextStyle(tagline.length <= 36 ? 15 : 12, 1.25)}
            >
              {tagline}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

/** The card at the width of its container, up to that of a large phone. */
export function CardPreview({ design, avatar }: CardProps) {
  const [width, setWidth] = useState(WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={translateMessage('business.card.label', design)}
      className="w-full max-w-[440px] self-center overflow-hidden rounded-card"
      style={{ aspectRatio: CARD_ASPECT_RATIO }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View className="absolute">
        <CardArtwork design={design} avatar={avatar} width={width} />
      </View>
    </View>
  );
}
