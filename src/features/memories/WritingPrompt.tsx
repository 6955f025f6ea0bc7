import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { translateMessage } from '@/i18n/translate';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const PROMPT_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

/** Offers one question at a time to a child who does not know what to write. */
export function WritingPrompt({ kind }: { kind: Schemas['MemoryKind'] }) {
  const [index, setIndex] = useState<number | null>(null);
  if (index === null) {
    return (
      <Button
        variant="link"
        size="medium"
        icon={Lightbulb}
        label={translateMessage('memories.prompt.show')}
        className="self-start"
        onPress={() => setIndex(Math.floor(Math.random() * PROMPT_NUMBERS.length))}
      />
    );
  }
  const promptNumber = PROMPT_NUMBERS[index % PROMPT_NUMBERS.length] ?? 1;
  return (
    <Card tint="yellow">
      <View className="flex-row items-center gap-3">
        <Icon icon={Lightbulb} />
        <Text variant="label" aria-live="polite" className="flex-1">
          {translateMessage(`memories.prompt.${kind}.${promptNumber}`)}
        </Text>
        <IconButton
          icon={RefreshCw}
          label={translateMessage('memories.prompt.next')}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </Card>
  );
}
