import { useState } from 'react';

import { useFamily, useToday } from '@/auth/session';
import type { ScreenProps } from '@/features/shared/featureDefinition';
import { NotFoundScreen } from '@/features/shared/NotFoundScreen';
import { QueryBoundary } from '@/features/shared/QueryBoundary';
import { translateMessage } from '@/i18n/translate';
import { Screen } from '@/ui/Screen';

import { useChores } from '../queries';

import { convertToFormValues, createDefaultValues } from './choreForm';
import { ChoreForm } from './ChoreForm';

export function ChoreEditorScreen({ route }: ScreenProps<'ChoreEditor'>) {
  const { choreId, childId } = route.params ?? {};
  return choreId ? <ExistingChoreEditor choreId={choreId} /> : <NewChoreEditor childId={childId} />;
}

/** "Save and add another" mounts a new form, with a new record id, for the same children. */
function NewChoreEditor({ childId }: { childId: string | undefined }) {
  const { children } = useFamily();
  const today = useToday();
  const [{ savedCount, childIds }, setProgress] = useState({
    savedCount: 0,
    childIds: childId ? [childId] : children.map(({ id }) => id),
  });
  return (
    <ChoreForm
      key={savedCount}
      defaultValues={createDefaultValues(childIds, today)}
      onAddAnother={(savedChildIds) =>
        setProgress({ savedCount: savedCount + 1, childIds: savedChildIds })
      }
    />
  );
}

function ExistingChoreEditor({ choreId }: { choreId: string }) {
  const choresQuery = useChores();
  const today = useToday();
  const listedChore = choresQuery.data?.chores.find(({ id }) => id === choreId);
  // The form stays open, with its input, if the chore leaves the list meanwhile.
  const [chore, setChore] = useState(listedChore);
  if (listedChore && !chore) setChore(listedChore);

  if (chore)
    return <ChoreForm choreId={choreId} defaultValues={convertToFormValues(chore, today)} />;
  if (choresQuery.data) return <NotFoundScreen />;
  return (
    <Screen title={translateMessage('chores.editor.editTitle')}>
      <QueryBoundary query={choresQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}
