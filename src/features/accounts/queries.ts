import { useApiMutation } from '@/api/hooks';
import type { Schemas } from '@/api/types';
import { openPairedProfile } from '@/auth/childAccess';
import { openParentProfile } from '@/auth/parentAccess';
import { useProfile, useProfileStore } from '@/auth/profileHooks';
import { useServices } from '@/services/appServices';

type WithoutDeviceName<Body> = Omit<Body, 'deviceName'>;

export function useRequestSignUpCode() {
  return useApiMutation((api, email: string) =>
    api.POST('/auth/sign-up-code', { body: { email } }),
  );
}

export function useSignUp() {
  const store = useProfileStore();
  const { deviceName } = useServices();
  return useApiMutation(
    (api, body: WithoutDeviceName<Schemas['SignUpRequest']>) =>
      api.POST('/auth/sign-up', { body: { ...body, deviceName } }),
    (response) => openParentProfile(store, response),
  );
}

export function useSignIn() {
  const store = useProfileStore();
  const { deviceName } = useServices();
  return useApiMutation(
    (api, body: WithoutDeviceName<Schemas['SignInRequest']>) =>
      api.POST('/auth/sign-in', { body: { ...body, deviceName } }),
    (response) => openParentProfile(store, response),
  );
}

/** Needs the server, since a device that only forgot its tokens would still receive pushes. */
export function useSignOut() {
  const store = useProfileStore();
  const profile = useProfile();
  return useApiMutation(
    (api) => api.POST('/auth/sign-out'),
    () => store.removeProfile(profile.id),
  );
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
