import {
  emailChangeSchema,
  emailProofSchema,
  loginSchema,
  magicLinkSchema,
  mailSentSchema,
  passwordChangeSchema,
  profileChangeSchema,
  registerSchema,
  signedInSchema,
  verifySchema,
} from '@meal-decider/core/accounts/requests';
import { userSchema } from '@meal-decider/core/accounts/user';
import * as z from 'zod';

import type { Api } from '../../platform/feature';
import { sessionOf } from '../../platform/http/access';
import { networkOf } from '../../platform/http/caller';
import type { Platform } from '../../platform/platform';
import { callerOf } from './devices';
import { confirmEmailChange, requestEmailChange } from './email-change';
import { changePassword, changeProfile } from './profile';
import { mailProof } from './proofs';
import { logIn, register } from './sign-in';
import { describeUser, signedInUser } from './users';
import { verify } from './verify';

export function signInRoutes(api: Api, platform: Platform): void {
  const config = { access: 'anyone' } as const;

  api.post(
    '/auth/register',
    {
      config,
      schema: {
        summary: 'Sign up. With SMTP set, 202 until the mailed code is verified',
        body: registerSchema,
        response: { 200: signedInSchema, 202: mailSentSchema },
      },
    },
    async (request, reply) => {
      const outcome = await register(platform, request.body, callerOf(request));
      reply.code('token' in outcome ? 200 : 202);
      return outcome;
    }
  );

  api.post(
    '/auth/login',
    {
      config,
      schema: {
        summary: 'Sign in by password',
        body: loginSchema,
        response: { 200: signedInSchema },
      },
    },
    (request) => logIn(platform, request.body, callerOf(request))
  );

  api.post(
    '/auth/magic-link',
    {
      config,
      schema: {
        summary: 'Mail a link and a code, whether or not the address has an account',
        body: magicLinkSchema,
        response: { 202: mailSentSchema },
      },
    },
    async (request, reply) => {
      const { email, purpose = 'sign-in', destination } = request.body;
      reply.code(202);
      return mailProof(platform, { email, purpose, destination, network: networkOf(request) });
    }
  );

  api.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Sign in or up by a mailed link or code',
        body: verifySchema,
        response: { 200: signedInSchema },
      },
    },
    (request) => verify(platform, request.body, callerOf(request))
  );
}

export function accountRoutes(api: Api, platform: Platform): void {
  const { db, sessions } = platform;
  const config = { access: 'self' } as const;
  const response = { 200: userSchema };

  api.post(
    '/auth/logout',
    { config, schema: { summary: 'End this sign-in', response: { 204: z.null() } } },
    async (request, reply) => {
      await sessions.end(db, sessionOf(request));
      reply.code(204);
      return null;
    }
  );

  api.get('/account', { config, schema: { summary: 'The account', response } }, async (request) =>
    describeUser(db, await signedInUser(db, request.userId))
  );

  api.patch(
    '/account',
    {
      config,
      schema: {
        summary: 'Change the name, handle or picture',
        body: profileChangeSchema,
        response,
      },
    },
    (request) => changeProfile(platform, request.userId, request.body)
  );

  api.put(
    '/account/password',
    {
      config,
      schema: {
        summary: 'Set the password, and end other sign-ins',
        body: passwordChangeSchema,
        response,
      },
    },
    (request) => changePassword(platform, sessionOf(request), request.body)
  );

  api.post(
    '/account/email',
    {
      config,
      schema: {
        summary: 'Prove the account by password or code, and mail a code to a new address',
        body: emailChangeSchema,
        response: { 202: mailSentSchema },
      },
    },
    (request, reply) => {
      reply.code(202);
      return requestEmailChange(platform, sessionOf(request), request.body, networkOf(request));
    }
  );

  api.put(
    '/account/email',
    {
      config,
      schema: {
        summary: 'Move to the new address with its code, and notify the old one',
        body: emailProofSchema,
        response,
      },
    },
    (request) => confirmEmailChange(platform, sessionOf(request), request.body)
  );
}
