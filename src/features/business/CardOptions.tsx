import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { translateMessage } from '@/i18n/translate';
import { cardColors } from '@/theme/cardColors';
import { FieldFrame } from '@/ui/FieldFrame';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { CARD_ICONS, type CardDesign } from './cardDesign';

const MIN_WIDTH_FOR_SIX_COLUMNS = 360;

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface SwatchGroupProps<Value extends string> extends ChoiceProps<Value> {
  label: string;
  options: Record<Value, unknown>;
  getLabel: (option: Value) => string;
  renderSwatch: (option: Value, isSelected: boolean) => ReactNode;
}

function SwatchGroup<Value extends string>({ label, value, ...props }: SwatchGroupProps<Value>) {
  const cellWidth = useWindowDimensions().width < MIN_WIDTH_FOR_SIX_COLUMNS ? 'w-1/4' : 'w-1/6';
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-2">
        {(Object.keys(props.options) as Value[]).map((option) => (
          <View key={option} className={`items-center ${cellWidth}`}>
            <Touchable
              role="radio"
              aria-checked={option === value}
              aria-label={props.getLabel(option)}
              className="h-12 w-12 overflow-hidden rounded-full border border-input-border"
              onPress={() => props.onChange(option)}
            >
              {props.renderSwatch(option, option === value)}
            </Touchable>
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

export function ColorChoice(props: ChoiceProps<CardDesign['color']>) {
  return (
    <SwatchGroup
      {...props}
      label={translateMessage('business.card.color')}
      options={cardColors}
      getLabel={(color) => translateMessage(`business.color.${color}`)}
      renderSwatch={(color, isSelected) => (
        <View
          className="flex-1 items-center justify-center"
          style={{ backgroundColor: cardColors[color].background }}
        >
          {isSelected && <Check color={cardColors[color].text} strokeWidth={3} aria-hidden />}
        </View>
      )}
    />
  );
}

export function IconChoice(props: ChoiceProps<CardDesign['icon']>) {
  return (
    <SwatchGroup
      {...props}
      label={translateMessage('business.card.icon')}
      options={CARD_ICONS}
      getLabel={(icon) => translateMessage(`business.icon.${icon}`)}
      renderSwatch={(icon, isSelected) => (
        <View
          className={`flex-1 items-center justify-center ${isSelected ? 'bg-primary' : 'bg-surface'}`}
        >
          <Icon icon={CARD_ICONS[icon]} color={isSelected ? 'onPrimary' : 'text'} />
        </View>
      )}
    />
  );
}
