import { type Family, useFamily } from '@/auth/session';
import { translateMessage } from '@/i18n/translate';

/** Returns undefined once the child has been deleted. */
export function useChild(childId: string) {
  return useFamily().children.find(({ id }) => id === childId);
}

/** Returns "Someone" once the child has been deleted. */
export function getChildName(family: Family, childId: string | null | undefined): string {
  const child = family.children.find(({ id }) => id === childId);
  return child?.name ?? translateMessage('chores.someone');
}

export function useChildName(childId: string): string {
  return getChildName(useFamily(), childId);
}
