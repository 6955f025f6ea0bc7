import { useMutation } from '@tanstack/react-query';

import { createApiClient, unwrapResponse } from '@/api/client';
import { useConnection } from '@/api/connection';
import { useApiMutation, useApiQuery } from '@/api/hooks';
import { decryptArchive } from '@/auth/decryptArchive';
import { useFamilyCipher } from '@/auth/familyCipher';
import { useProfile, useProfileStore } from '@/auth/profileHooks';
import { useFamily, useSession, useToday } from '@/auth/session';
import { useServices } from '@/services/appServices';

// An archive holds years of photos.
const EXPORT_TIMEOUT_MILLISECONDS = 600_000;

export function useWithdrawConsent() {
  return useApiMutation((api) => api.DELETE('/consent'));
}

export function useExportChild(childId: string) {
  const { apiUrl, sharing } = useServices();
  const { tokenSource } = useConnection();
  const today = useToday();
  const { privateKeyId } = useFamily();
  const cipher = useFamilyCipher();

  async function downloadAndShareArchive(password: string): Promise<void> {
    const api = createApiClient(apiUrl, {
      tokenSource,
      timeoutMilliseconds: EXPORT_TIMEOUT_MILLISECONDS,
    });
    const archive = await unwrapResponse(
      api.POST('/children/{child_id}/export', {
        params: { path: { child_id: childId } },
        body: { password },
        parseAs: 'arrayBuffer',
      }),
    );
    const bytes = new Uint8Array(archive);
    const content = privateKeyId ? decryptArchive(bytes, cipher) : bytes;
    await sharing.shareFile({
      name: `pennyglow-${today}.zip`,
      mimeType: 'application/zip',
      content,
    });
  }

  return useMutation({ mutationFn: downloadAndShareArchive });
}

export function useDeleteChild(childId: string) {
  const store = useProfileStore();
  return useApiMutation(
    (api, password: string) =>
      api.POST('/children/{child_id}/deletion', {
        params: { path: { child_id: childId } },
        body: { password },
      }),
    () => store.removeProfile(childId),
  );
}

export function useDeleteFamily() {
  const store = useProfileStore();
  const { family, parents } = useSession();
  return useApiMutation(
    (api, password: string) => api.POST('/family/deletion', { body: { password } }),
    async () => {
      for (const { id } of [...family.children, ...parents]) await store.removeProfile(id);
    },
  );
}

export function useDeleteAccount() {
  const store = useProfileStore();
  const profile = useProfile();
  return useApiMutation(
    (api, password: string) => api.POST('/account/deletion', { body: { password } }),
    () => store.removeProfile(profile.id),
  );
}

export function useUnseenExport() {
  return useApiQuery({ key: ['unseenExport'], topics: ['privacy'] }, (api) =>
    api.GET('/exports/unseen'),
  );
}

export function useMarkExportsSeen() {
  return useApiMutation((api) => api.POST('/exports/seen'));
}
