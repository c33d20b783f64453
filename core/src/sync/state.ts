import * as z from '../z';

const schema = z.object({
  /** Lets the device ask whether the account was deleted, once its token is gone. */
  signedId: z.optional(z.string()),
  cursor: z.nullable(z.string()),
  /** When the device last agreed with the server, by its own clock and to within a minute. */
  syncedAt: z.nullable(z.number()),
  /** Everything is to be fetched again, once the device has caught up. */
  refetch: z.optional(z.boolean()),
  /** A fetch of everything is under way, at whose end the unconfirmed records go. */
  confirming: z.optional(z.boolean()),
  /** By part, the last erasure that this device has carried out. */
  erasedAt: z.optional(z.record(z.string(), z.number())),
  /** Collections of a later release whose records the device holds. */
  unknownCollections: z.optional(z.array(z.string())),
});

/** How far a replica has got with the server. */
export type ReplicaState = z.infer<typeof schema>;

export const STATE_NAME = 'state';
export const NEW_STATE: ReplicaState = { cursor: null, syncedAt: null };

export const STATE = {
  schema,
  upgrades: [
    // Release 0.1.0 moved its cursor past records that it did not know.
    ({ sealedId, cursor, syncedAt }: ReplicaState & { sealedId?: string }): ReplicaState => ({
      ...{ signedId: sealedId, cursor, syncedAt },
      refetch: cursor !== null,
    }),
  ],
};
