import { type UseFormReturn, useWatch } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { useFamily, useToday } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';
import { FieldFrame } from '@/ui/FieldFrame';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { ChoreIcon } from '../ChoreIcon';
import { useChores } from '../queries';

import { type ChoreFormValues, suggestIcon } from './choreForm';
import { type ChoreIdea, listChoreIdeas } from './choreIdeas';

/** Ideas that suit the youngest assigned child and that no assigned child has. One fills in the form. */
export function IdeaPicker({ form }: { form: UseFormReturn<ChoreFormValues> }) {
  const { children } = useFamily();
  const chores = useChores().data?.chores ?? [];
  const currentYear = Number(useToday().slice(0, 4));
  const [title, childIds] = useWatch({ control: form.control, name: ['title', 'childIds'] });
  const birthYears = children
    .filter(({ id }) => childIds.length === 0 || childIds.includes(id))
    .map(({ birthYear }) => birthYear);
  if (birthYears.length === 0) return null;
  const age = currentYear - Math.max(...birthYears);
  const assignedTitles = chores
    .filter((chore) => chore.childIds.some((childId) => childIds.includes(childId)))
    .map((chore) => chore.title);
  const ideas = listChoreIdeas(age).filter((idea) => !assignedTitles.includes(idea.title));
  if (ideas.length === 0) return null;

  function applyIdea(idea: ChoreIdea): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('title', idea.title, options);
    form.setValue('tokens', String(idea.tokens), options);
    form.setValue('recurrence', idea.recurrence, options);
  }

  return (
    <FieldFrame label={translateMessage('chores.editor.ideas', { age })}>
      <View className="-mx-5">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5"
        >
          {ideas.map((idea) => (
            <Touchable
              key={idea.title}
              className={`w-28 items-center gap-1.5 rounded-field border-2 bg-surface px-2 py-2.5 ${idea.title === title ? 'border-primary' : 'border-border'}`}
              onPress={() => applyIdea(idea)}
            >
              <ChoreIcon name={suggestIcon(idea.title)} size={40} />
              <Text variant="secondaryStrong" maxFontSizeMultiplier={1.3} className="text-center">
                {idea.title}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </FieldFrame>
  );
}
