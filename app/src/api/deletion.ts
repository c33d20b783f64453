import { receiptPath, receiptSchema, type Receipt } from '@meal-decider/core/deletion/receipt';
import {
  deletionPreviewSchema,
  deletionVerdictSchema,
  privacyNoticeSchema,
  type DeletionPreview,
  type DeletionRequest,
  type DeletionVerdict,
  type PrivacyNotice,
} from '@meal-decider/core/deletion/request';

import { isRefusal } from '~/utils/failure';

import { http } from './http';

export const EXPORT_PATH = '/account/export';

export async function fetchDeletionPreview(): Promise<DeletionPreview> {
  return deletionPreviewSchema.parse((await http.get('/account/deletion-preview')).data);
}

export async function fetchPrivacyNotice(): Promise<PrivacyNotice> {
  return privacyNoticeSchema.parse((await http.get('/privacy')).data);
}

export async function sendDeletionRequest(request: DeletionRequest): Promise<void> {
  await http.delete('/account', { data: request });
}

/** Null if the server knows of no such deletion. */
export async function fetchReceipt(receiptId: string): Promise<Receipt | null> {
  try {
    return receiptSchema.parse((await http.get(receiptPath(encodeURIComponent(receiptId)))).data);
  } catch (error) {
    if (isRefusal(error) && error.status === 404) return null;
    throw error;
  }
}

/** Sent without a token, so that the server cannot link the two accounts of a shared device. */
export async function fetchFate(sealedId: string): Promise<DeletionVerdict> {
  const headers = { Authorization: false };
  const { data } = await http.post('/deletions/lookup', { sealedId }, { headers });
  return deletionVerdictSchema.parse(data);
}
