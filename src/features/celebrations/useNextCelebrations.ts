import { useEffect, useMemo, useState } from 'react';

import { useApiMutation, useApiQuery } from '@/api/hooks';

import type { Celebration } from './celebrationText';

/** Returns the group of celebrations to play now, which is empty if there is none. */
export function useNextCelebrations(): {
  celebrations: Celebration[];
  dismissCelebrations: () => void;
  /** Also dismisses later ones of the same kind, unless they carry a parent's note. */
  skipCelebrations: () => void;
} {
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const { data, dataUpdatedAt } = useApiQuery(
    { key: ['celebrations'], topics: ['celebrations'] },
    (api) => api.GET('/celebrations'),
  );
  const { mutate: markSeen } = useApiMutation((api, celebrationIds: string[]) =>
    api.POST('/celebrations/seen', { body: { celebrationIds } }),
  );

  const groups = useMemo(() => data?.groups.map((group) => group.celebrations) ?? [], [data]);

  // Runs again after each refetch, which retries a request that failed offline.
  useEffect(() => {
    const seenIds = groups
      .flat()
      .map(({ id }) => id)
      .filter((id) => dismissedIds.includes(id));
    if (seenIds.length > 0) markSeen(seenIds);
  }, [groups, dataUpdatedAt, dismissedIds, markSeen]);

  const celebrations =
    groups
      .map((group) => group.filter(({ id }) => !dismissedIds.includes(id)))
      .find((group) => group.length > 0) ?? [];
  const similarCelebrations = groups
    .flat()
    .filter(({ kind, note }) => kind === celebrations[0]?.kind && note === null);

  function dismissItems(items: Celebration[]): void {
    setDismissedIds([...dismissedIds, ...items.map(({ id }) => id)]);
  }

  return {
    celebrations,
    dismissCelebrations: () => dismissItems(celebrations),
    skipCelebrations: () => dismissItems([...celebrations, ...similarCelebrations]),
  };
}
