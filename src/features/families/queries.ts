import { useApiMutation } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export function useSetUpFamily() {
  return useApiMutation((api, body: Schemas['FamilySetupRequest']) =>
    api.POST('/family', { body }),
  );
}
