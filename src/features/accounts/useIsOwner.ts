import { useProfile } from '@/auth/profileHooks';
import { useSession } from '@/auth/session';

export function useIsOwner(): boolean {
  const profile = useProfile();
  return useSession().parents.some(({ id, role }) => id === profile.id && role === 'owner');
}
