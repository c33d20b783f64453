import swagger from '@fastify/swagger';
import { refusalSchema } from '@meal-decider/core/common/refusal';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../../package.json';
import { ACCESS_RULES } from './access';

const BEARER = { bearer: [] };

/** Describes every route added after it, with its access rule as `x-access`. */
export async function describeRoutes(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Meal Decider', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const { schema = {}, route } = document;
      const access = route.config?.access ?? 'anyone';
      const described = {
        ...schema,
        description: [schema.description, `Access: ${ACCESS_RULES[access]}`].join('\n\n').trim(),
        security: access === 'anyone' ? [] : access === 'optional' ? [{}, BEARER] : [BEARER],
        response: { ...(schema.response ?? {}), default: refusalSchema },
        'x-access': access,
      };
      return jsonSchemaTransform({ ...document, schema: described });
    },
  });
}
