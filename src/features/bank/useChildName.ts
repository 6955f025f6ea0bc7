import { useFamily } from '@/auth/session';

/** Returns an empty string once the child has been deleted. */
export function useChildName(childId: string): string {
  return useFamily().children.find(({ id }) => id === childId)?.name ?? '';
}
