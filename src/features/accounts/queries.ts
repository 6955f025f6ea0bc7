import { useMutation } from '@tanstack/react-query';

import type { ApiCall, ApiClient } from '@/api/client';
import { useApiMutation, useApiQuery } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { openPairedProfile } from '@/auth/childAccess';
import { openParentProfile, signOutParent } from '@/auth/parentAccess';
import { useProfile, useProfileStore } from '@/auth/profileHooks';
import { useServices } from '@/services/appServices';

type WithoutDeviceName<Body> = Omit<Body, 'deviceName'>;

/** A request that returns a parent's tokens. It names this device and opens the profile. */
function useSignInMutation<Body>(
  sendRequest: (
    api: ApiClient,
    body: Body & { deviceName: string },
  ) => ApiCall<Schemas['SignInResponse']>,
) {
  const store = useProfileStore();
  const { deviceName } = useServices();
  return useApiMutation(
    (api, body: Body) => sendRequest(api, { ...body, deviceName }),
    (response) => openParentProfile(store, response),
  );
}

export function useRequestSignUpCode() {
  return useApiMutation((api, email: string) =>
    api.POST('/auth/sign-up-code', { body: { email } }),
  );
}

export function useSignUp() {
  return useSignInMutation<WithoutDeviceName<Schemas['SignUpRequest']>>((api, body) =>
    api.POST('/auth/sign-up', { body }),
  );
}

export function useSignIn() {
  return useSignInMutation<WithoutDeviceName<Schemas['SignInRequest']>>((api, body) =>
    api.POST('/auth/sign-in', { body }),
  );
}

export function useSignOut() {
  const store = useProfileStore();
  const profile = useProfile();
  return useMutation({ mutationFn: () => signOutParent(store, profile.id) });
}

export function useRequestConsentCode() {
  return useApiMutation((api) => api.POST('/consent/code'));
}

export function useGiveConsent() {
  return useApiMutation((api, code: string) => api.POST('/consent', { body: { code } }));
}

export function useCreatePairingCode() {
  return useApiMutation((api, childId: string) => api.POST('/pair/code', { body: { childId } }));
}

export function useClaimPairingCode() {
  const store = useProfileStore();
  const { deviceName } = useServices();
  return useApiMutation(
    (api, body: WithoutDeviceName<Schemas['PairingClaimRequest']>) =>
      api.POST('/pair/claim', { body: { ...body, deviceName } }),
    (response, { pin }) => openPairedProfile(store, response, pin),
  );
}

export function useRequestPasswordResetCode() {
  return useApiMutation((api, email: string) =>
    api.POST('/auth/password-reset-code', { body: { email } }),
  );
}

export function useResetPassword() {
  return useSignInMutation<WithoutDeviceName<Schemas['PasswordResetRequest']>>((api, body) =>
    api.POST('/auth/password-reset', { body }),
  );
}

export function useChangePassword() {
  return useApiMutation((api, body: Schemas['PasswordChangeRequest']) =>
    api.PUT('/account/password', { body }),
  );
}

export function useUpdateAccount() {
  return useApiMutation((api, body: Schemas['AccountRequest']) => api.PUT('/account', { body }));
}

export function useResetPin(childId: string) {
  return useApiMutation((api, body: Schemas['PinRequest']) =>
    api.PUT('/children/{child_id}/pin', { params: { path: { child_id: childId } }, body }),
  );
}

export function useDevices() {
  return useApiQuery({ key: ['devices'], topics: ['devices'] }, (api) => api.GET('/devices'));
}

export function useRemoveDevice() {
  return useApiMutation((api, deviceId: string) =>
    api.DELETE('/devices/{device_id}', { params: { path: { device_id: deviceId } } }),
  );
}

export function useParents() {
  return useApiQuery({ key: ['parents'], topics: ['family'] }, (api) => api.GET('/parents'));
}

export function useInviteCoparent() {
  return useApiMutation((api, email: string) => api.POST('/invitations', { body: { email } }));
}

export function useCancelInvitation() {
  return useApiMutation((api, invitationId: string) =>
    api.DELETE('/invitations/{invitation_id}', {
      params: { path: { invitation_id: invitationId } },
    }),
  );
}

export function useAcceptInvitation() {
  return useSignInMutation<WithoutDeviceName<Schemas['SignUpRequest']>>((api, body) =>
    api.POST('/auth/accept-invitation', { body }),
  );
}

export function useRemoveCoparent(coparentId: string) {
  return useApiMutation((api, password: string) =>
    api.POST('/coparents/{coparent_id}/removal', {
      params: { path: { coparent_id: coparentId } },
      body: { password },
    }),
  );
}
