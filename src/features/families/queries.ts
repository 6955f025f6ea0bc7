import { useApiMutation } from '@/api/hooks';
import type { Schemas } from '@/api/types';

export function useSetUpFamily() {
  return useApiMutation((api, body: Schemas['FamilySetupRequest']) =>
    api.POST('/family', { body }),
  );
}

export function useUpdateFamily() {
  return useApiMutation((api, body: Schemas['FamilySettingsRequest']) =>
    api.PUT('/family', { body }),
  );
}

export function useCreateChild() {
  return useApiMutation((api, body: Schemas['NewChildRequest']) => api.POST('/children', { body }));
}

export function useUpdateChild(childId: string) {
  return useApiMutation((api, body: Schemas['ChildProfileRequest']) =>
    api.PUT('/children/{child_id}', { params: { path: { child_id: childId } }, body }),
  );
}

export function useSetCompassAccess(childId: string) {
  return useApiMutation((api, isEnabled: boolean) =>
    api.PUT('/children/{child_id}/compass-access', {
      params: { path: { child_id: childId } },
      body: { isEnabled },
    }),
  );
}
