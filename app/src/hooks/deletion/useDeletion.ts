import type { MailSent } from '@meal-decider/core/accounts/requests';
import type {
  DeletionPreview,
  DeletionRequest,
  PrivacyNotice,
} from '@meal-decider/core/deletion/request';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { requestMail } from '~/api/account';
import { fetchDeletionPreview, fetchPrivacyNotice } from '~/api/deletion';
import { saveExport } from '~/services/deletion/exportFile';
import { requestDeletion } from '~/services/deletion/request';

export type DeletionAttempt = UseMutationResult<
  void,
  Error,
  { accountId: string; proof: DeletionRequest }
>;

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({ queryKey: ['deletion-preview'], queryFn: fetchDeletionPreview, gcTime: 0 });
}

export function usePrivacyNotice(): UseQueryResult<PrivacyNotice> {
  return useQuery({ queryKey: ['privacy'], queryFn: fetchPrivacyNotice });
}

export function useDataExport(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: saveExport });
}

export function useDeletionAttempt(): DeletionAttempt {
  return useMutation({ mutationFn: ({ accountId, proof }) => requestDeletion(accountId, proof) });
}

export function useConfirmationCode(): UseMutationResult<MailSent, Error, string> {
  return useMutation({ mutationFn: (email) => requestMail({ email, purpose: 'confirm' }) });
}
