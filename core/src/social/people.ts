import { personSchema } from '../accounts/user';
import { typedText } from '../common/text';
import { placeSnapshotSchema } from '../places/snapshot';
import * as z from '../z';

export const PEOPLE_PER_PAGE = 50;
export const MAX_FOLLOWING = 2000;

const listedPersonSchema = z.extend(personSchema, {
  /** Whether the viewer follows them. */
  following: z.boolean(),
  /** Whether the viewer has blocked them. */
  blocked: z.boolean(),
});

export const profileSchema = z.extend(listedPersonSchema, {
  isSelf: z.boolean(),
  /** They follow the viewer, who has not accepted them yet. */
  isNewFollower: z.boolean(),
  followerCount: z.int(),
  followingCount: z.int(),
  /** Newest first. Null unless the viewer is this person or an accepted follower. */
  favourites: z.nullable(z.array(placeSnapshotSchema)),
});

export const peoplePageQuerySchema = z.object({
  cursor: z.optional(z.string().check(z.regex(/^\w{1,20}$/, 'That is not a page of people.'))),
});

export const peopleSearchSchema = z.extend(peoplePageQuerySchema, {
  q: typedText({ what: 'a handle', max: 60 }),
});

/** In order of handle. */
export const peoplePageSchema = z.object({
  people: z.array(listedPersonSchema),
  cursor: z.nullable(z.string()),
});

export type ListedPerson = z.infer<typeof listedPersonSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type PeoplePage = z.infer<typeof peoplePageSchema>;
