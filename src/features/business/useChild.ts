import { useFamily } from '@/auth/session';

/** Returns undefined once the child has been deleted. */
export function useChild(childId: string) {
  return useFamily().children.find(({ id }) => id === childId);
}
