import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import { useIsKeyboardVisible } from '@/ui/useIsKeyboardVisible';

import { ChoreDoneCelebration } from './ChoreDoneCelebration';
import { stopChoreDone, useChoreDoneStore } from './choreDoneStore';
import { MergedCelebration } from './MergedCelebration';
import { SingleCelebration } from './SingleCelebration';
import { useNextCelebrations } from './useNextCelebrations';

/** A child on these screens may be upset, so stored celebrations wait until the child leaves. */
const UNINTERRUPTED_ROUTE_NAMES = ['Compass', 'Help'];

export function CelebrationOverlay() {
  const { choreTitle, playCount } = useChoreDoneStore();
  // The next profile on this device must not see this child's celebration.
  useEffect(() => stopChoreDone, []);
  return (
    <>
      {choreTitle !== null && (
        <ChoreDoneCelebration key={playCount} title={choreTitle} onClose={stopChoreDone} />
      )}
      <StoredCelebrations />
    </>
  );
}

function StoredCelebrations() {
  const navigation = useNavigation();
  const routeName = useCurrentRouteName();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { celebrations, dismissCelebrations, skipCelebrations } = useNextCelebrations();
  const [first] = celebrations;

  if (!first || isKeyboardVisible || UNINTERRUPTED_ROUTE_NAMES.includes(routeName)) return null;
  if (celebrations.length > 1)
    return <MergedCelebration celebrations={celebrations} onClose={dismissCelebrations} />;
  return (
    <SingleCelebration
      key={first.id}
      celebration={first}
      onClose={dismissCelebrations}
      onSkip={skipCelebrations}
      onOpenBank={() => {
        dismissCelebrations();
        navigation.navigate('ChildTabs', { screen: 'Bank' }, { pop: true });
      }}
    />
  );
}

/** `useNavigationState` needs a navigator above the caller, and an overlay has none. */
function useCurrentRouteName(): string {
  const container = use(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState('');
  useEffect(
    () =>
      container?.addListener('state', () => setRouteName(container.getCurrentRoute()?.name ?? '')),
    [container],
  );
  return routeName;
}
