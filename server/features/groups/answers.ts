import { readCode } from '@meal-decider/core/groups/code';
import { groupStateSchema } from '@meal-decider/core/groups/state';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import type { Rendering } from './live';

export const params = z.object({ code: z.string() });
export const response = { 200: groupStateSchema };

/** What is not a code names no group, and is refused like any code that names none. */
export const codeIn = ({ code }: z.infer<typeof params>): string => readCode(code) ?? '';

/** Answers with the state that `work` ends on, stamped with when it began and ended. */
export async function sendState(
  reply: FastifyReply,
  work: () => Promise<Rendering>
): Promise<void> {
  const askedAt = new Date().toISOString();
  const { jsonHead } = await work();
  await reply
    .type('application/json; charset=utf-8')
    .send(`${jsonHead},"askedAt":"${askedAt}","serverTime":"${new Date().toISOString()}"}`);
}
