import type {
  EmailProof,
  PasswordChange,
  ProfileChange,
} from '@meal-decider/core/accounts/requests';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';

import { fetchAccount, patchAccount, putEmail, putPassword } from '~/api/account';
import { uploadPhoto, usePhotoPicker } from '~/hooks/photos/usePhotoPicker';
import { refreshSocial } from '~/hooks/social/socialCache';
import { removeFromServerWithUndo, useRemovedIds } from '~/hooks/sync/postponedRemovals';
import { sendAllPostponed } from '~/services/sync/postponed';
import { updateSessionUser } from '~/store/session';
import { logged } from '~/utils/log';

import { refreshDevices } from './useDevices';

export async function saveProfile(change: ProfileChange): Promise<void> {
  await updateSessionUser(await patchAccount(change));
  void refreshSocial();
}

export async function savePassword(change: PasswordChange): Promise<void> {
  await updateSessionUser(await putPassword(change));
  void refreshDevices();
}

export { requestEmailChange } from '~/api/account';

export async function saveEmail(proof: EmailProof): Promise<void> {
  await updateSessionUser(await putEmail(proof));
}

/** Picks up what another device changed. Offline, the stored account stands. */
export function useFreshAccount(): void {
  useEffect(() => {
    const left = new AbortController();
    fetchAccount(left.signal).then(updateSessionUser).catch(logged('refresh the account'));
    return () => left.abort();
  }, []);
}

interface ProfilePicture {
  url: string | null;
  choose(): Promise<void>;
  remove(): Promise<void>;
  isBusy: boolean;
  failure: unknown;
}

export function useProfilePicture(avatarUrl: string | null): ProfilePicture {
  const picker = usePhotoPicker();
  const id = avatarUrl ?? '';
  const isRemoved = useRemovedIds('picture').includes(id);
  const { mutate, isPending, error } = useMutation({
    async mutationFn(picked: string) {
      // The earlier picture's removal would otherwise take this one.
      await sendAllPostponed();
      await saveProfile({ avatarUrl: await uploadPhoto(picked) });
    },
  });
  return {
    url: isRemoved ? null : avatarUrl,
    async choose() {
      const picked = await picker.pick();
      if (picked) mutate(picked);
    },
    remove: () => removeFromServerWithUndo(t('accounts:pictureRemoved'), { kind: 'picture', id }),
    isBusy: picker.isPicking || isPending,
    failure: error,
  };
}
