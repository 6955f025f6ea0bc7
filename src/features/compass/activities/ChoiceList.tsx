import type { LucideIcon } from 'lucide-react-native';

import { IconCircle } from '@/ui/Icon';
import { Row, RowGroup } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import type { Tint } from '@/ui/tints';

const TINTS: Tint[] = ['blue', 'green', 'orange', 'purple', 'yellow'];

interface ChoiceListProps {
  question: string;
  choices: { label: string; icon?: LucideIcon }[];
  onChoose: (index: number) => void;
}

/** Activities offer choices and no text field, since only chat messages are checked for risk. */
export function ChoiceList({ question, choices, onChoose }: ChoiceListProps) {
  return (
    <>
      <SectionHeader title={question} />
      <RowGroup key={question}>
        {choices.map(({ label, icon }, index) => (
          <Row
            key={label}
            title={label}
            leading={icon && <IconCircle icon={icon} tint={TINTS[index % TINTS.length]} />}
            onPress={() => onChoose(index)}
          />
        ))}
      </RowGroup>
    </>
  );
}
