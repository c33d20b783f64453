import { importReportSchema, type ImportReport } from '@meal-decider/core/deletion/import-report';
import type { DataPart } from '@meal-decider/core/deletion/parts';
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

import type { Transfer } from '~/services/deletion/transfer';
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

export async function sendErasureRequest(part: DataPart, request: DeletionRequest): Promise<void> {
  await http.delete(`/account/data/${part}`, { data: request });
}

export async function sendImport(
  zip: Blob,
  { signal, onProgress }: Transfer,
  params?: { preview: 1 }
): Promise<ImportReport> {
  const form = new FormData();
  form.append('file', zip);
  const { data } = await http.post('/account/import', form, {
    ...{ params, signal, timeout: 0 },
    onUploadProgress: ({ loaded, total }) => onProgress(loaded, total),
  });
  return importReportSchema.parse(data);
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
export async function fetchFate(signedId: string): Promise<DeletionVerdict> {
  const headers = { Authorization: false };
  const { data } = await http.post('/deletions/lookup', { sealedId: signedId }, { headers });
  return deletionVerdictSchema.parse(data);
}
