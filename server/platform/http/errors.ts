import { Refusal, type RefusalBody } from '@meal-decider/core/common/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isOutage, isUnstorableText } from '../database/faults';
import { isDiskFull } from '../disk-space';
import { FileStoreError } from '../files/s3';
import { RateLimited } from '../rate-limits';

export const notFound = (): Refusal => new Refusal(404, 'not_found', 'There is nothing here.');

export const unavailable = (): Refusal =>
  new Refusal(503, 'unavailable', 'The server cannot answer right now. Try again in a moment.');

const unreadable = (status: number): Refusal =>
  new Refusal(status, 'malformed', 'That request could not be read.');

function invalid({ validation, validationContext }: FastifyError): Refusal {
  const { message = '', instancePath = '' } = validation?.[0] ?? {};
  // Our own messages are sentences. Zod's are not, and do not name the field.
  if (message.endsWith('.')) return new Refusal(400, 'invalid', message);
  const field = instancePath.slice(1, 80).replaceAll('/', '.') || validationContext;
  return new Refusal(400, 'invalid', `The request’s “${field}” is missing or not valid.`);
}

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(error);
  if (isUnstorableText(error)) return unreadable(400);
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal(413, 'too_large', 'That is too large to send.');
  if (statusCode === 404) return notFound();
  return statusCode < 500 ? unreadable(statusCode) : undefined;
}

/** Answers every failure with `{code, message}`, and never with an error's own words. */
export function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  let refusal = refusalFor(error);
  if (!refusal) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route }, 'a request failed');
    refusal =
      isOutage(error) || isDiskFull(error) || error instanceof FileStoreError
        ? unavailable()
        : new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
  }
  if (refusal instanceof RateLimited) reply.header('retry-after', refusal.retryAfterSeconds);
  if (refusal.status === 503) reply.header('retry-after', 1);
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  const body: RefusalBody = { code: refusal.code, message: refusal.message };
  void reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(JSON.stringify(body));
}
