import * as z from '../z';

/** The body of every 4xx and 5xx answer. The message is fit to show to a person. */
export const refusalSchema = z.object({ code: z.string(), message: z.string() });
export type RefusalBody = z.infer<typeof refusalSchema>;

/** A rule's "no". The server sends it as it is, and the app's HTTP client rebuilds it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
