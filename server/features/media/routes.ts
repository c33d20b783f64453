import multipart from '@fastify/multipart';
import { Refusal } from '@meal-decider/core/common/refusal';
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGABYTES,
  uploadedPhotoSchema,
} from '@meal-decider/core/media/photo';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import { notFound } from '../../platform/http/errors';
import { codeOf } from '../../platform/log';
import type { Platform } from '../../platform/platform';
import { keyOf } from './files';
import { findVisiblePhoto, storePhoto } from './photos';
import { preparePhoto } from './prepare';

const FILE_NAME = /^([0-9a-f]{32})(\.thumb)?\.jpg$/;

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    if (codeOf(error) === 'FST_REQ_FILE_TOO_LARGE') {
      const message = `Choose a photo of at most ${MAX_PHOTO_MEGABYTES} MB.`;
      throw new Refusal(413, 'photo_too_large', message);
    }
  }
  throw new Refusal(400, 'photo_missing', 'Send one photo as the multipart field “file”.');
}

export async function routes(api: Api, platform: Platform): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  api.post(
    '/media',
    {
      config: { access: 'self' },
      schema: {
        summary: 'Upload a JPEG, PNG or WebP photo as the multipart field `file`',
        consumes: ['multipart/form-data'],
        response: { 200: uploadedPhotoSchema },
      },
    },
    async (request) => {
      const prepared = await preparePhoto(await readUpload(request));
      return { url: await storePhoto(platform, request.userId, prepared) };
    }
  );

  api.get(
    '/media/:file',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'A photo, or with `.thumb.jpg` its thumbnail',
        produces: ['image/jpeg'],
        params: z.object({ file: z.string() }),
      },
    },
    async (request, reply) => {
      const [, id = '', thumbnail] = FILE_NAME.exec(request.params.file) ?? [];
      const photo = await findVisiblePhoto(platform.db, id);
      const bytes =
        photo && (await platform.files.get(keyOf(photo, thumbnail ? 'thumbnail' : 'full')));
      if (!bytes) throw notFound();
      // A person's photo stays `no-store`, so that no browser or proxy outlasts its deletion.
      if (!photo.owner_id) reply.header('cache-control', 'public, max-age=31536000, immutable');
      return reply.type('image/jpeg').send(bytes);
    }
  );
}
