import { Refusal } from '@meal-decider/core/common/refusal';
import { DATA_PARTS, dataPartSchema } from '@meal-decider/core/deletion/parts';
import { RECEIPT_DAYS, receiptSchema } from '@meal-decider/core/deletion/receipt';
import {
  deletionAcceptedSchema,
  deletionLookupSchema,
  deletionPreviewSchema,
  deletionRequestSchema,
  deletionVerdictSchema,
  EXPORT_FILE_NAME,
  privacyNoticeSchema,
} from '@meal-decider/core/deletion/request';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import type { Platform } from '../../platform/platform';
import { accountOfSignedId } from '../../platform/signatures';
import { confirmIdentity } from '../accounts/confirm-identity';
import { countHoldings, privacyNoticeOf, staysOf } from './declarations';
import { exportAccount } from './exporting/zip';
import { deleteAccount, erasePart, fateOf, newReceiptId } from './hide';
import { importRoutes } from './importing/routes';
import { findReceipt } from './receipts';

export async function routes(api: Api, platform: Platform): Promise<void> {
  const { db } = platform;
  const notice = privacyNoticeOf(platform.features, platform.engine);

  await importRoutes(api, platform);

  api.get(
    '/privacy',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'What is stored, why and for how long',
        response: { 200: privacyNoticeSchema },
      },
    },
    async () => notice
  );

  api.get(
    '/account/deletion-preview',
    {
      config: { access: 'self' },
      schema: {
        summary: 'What is held, by part, and what would stay after erasing it',
        response: { 200: deletionPreviewSchema },
      },
    },
    async ({ userId }) => ({
      erased: await countHoldings({ db, platform, userId }),
      stays: notice.stays,
      staysOfPart: Object.fromEntries(
        DATA_PARTS.map((part) => [part, staysOf(platform.features, part)])
      ),
    })
  );

  api.get(
    '/account/export',
    {
      config: { access: 'self' },
      schema: { summary: 'All of the account’s data and photos', produces: ['application/zip'] },
    },
    ({ userId }, reply) =>
      reply
        .type('application/zip')
        .header('content-disposition', `attachment; filename="${EXPORT_FILE_NAME}"`)
        .send(exportAccount({ db, platform, userId }))
  );

  api.delete(
    '/account',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Delete the account for good',
        body: deletionRequestSchema,
        response: { 202: deletionAcceptedSchema },
      },
    },
    async ({ userId, body: { receiptId = newReceiptId(), ...proof } }, reply) => {
      await confirmIdentity(platform, userId, proof);
      await deleteAccount(platform, userId, receiptId);
      return reply.code(202).send({ receiptId });
    }
  );

  api.delete(
    '/account/data/:part',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Erase one part of the account’s data for good',
        params: z.object({ part: dataPartSchema }),
        body: deletionRequestSchema,
        response: { 202: deletionAcceptedSchema },
      },
    },
    async ({ userId, params, body: { receiptId = newReceiptId(), ...proof } }, reply) => {
      await confirmIdentity(platform, userId, proof);
      await erasePart(platform, userId, params.part, receiptId);
      return reply.code(202).send({ receiptId });
    }
  );

  // A POST, so that the signed id is in no address that a proxy might log.
  api.post(
    '/deletions/lookup',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Whether an account was deleted, for a device whose sign-in has ended',
        body: deletionLookupSchema,
        response: { 200: deletionVerdictSchema },
      },
    },
    async ({ body }) => {
      const userId = await accountOfSignedId(db, body.sealedId);
      return userId ? fateOf(platform, userId) : { deleted: false };
    }
  );

  api.get(
    '/deletions/:receiptId',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'The progress of a deletion',
        params: z.object({ receiptId: z.string() }),
        response: { 200: receiptSchema },
      },
    },
    async ({ params }) => {
      const receipt = await findReceipt(platform, params.receiptId);
      if (receipt) return receipt;
      const message = `There is no such receipt. Receipts expire after ${RECEIPT_DAYS} days.`;
      throw new Refusal(404, 'no_receipt', message);
    }
  );
}
