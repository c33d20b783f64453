import { personSchema } from '../accounts/user';
import { instantSchema } from '../common/calendar';
import { typedText } from '../common/text';
import { refIdSchema } from '../food/choice';
import { photoUrlSchema } from '../media/photo';
import { placeIdSchema, placeSnapshotSchema } from '../places/snapshot';
import * as z from '../z';

const MAX_CAPTION_LENGTH = 500;
export const POSTS_PER_PAGE = 20;

const captionSchema = typedText({
  what: 'a caption',
  max: MAX_CAPTION_LENGTH,
  mayBeEmpty: true,
  multiline: true,
});

export const postDraftSchema = z.object({
  photoUrl: photoUrlSchema,
  caption: z._default(captionSchema, ''),
  placeId: z.nullish(placeIdSchema),
  recipeId: z.nullish(refIdSchema),
  /** Names the draft, so that sending it again after a lost answer makes no second post. */
  clientId: z.optional(z.uuid('The client id must be a UUID.')),
});

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  author: personSchema,
  photoUrl: z.string(),
  caption: z.string(),
  placeId: z.nullable(z.string()),
  place: z.nullable(placeSnapshotSchema),
  recipeId: z.nullable(z.string()),
  /** Null while `recipeId` is set means that the recipe was deleted or is no longer shared. */
  recipe: z.nullable(z.object({ id: z.string(), title: z.string() })),
  createdAt: instantSchema,
  /** Reports have hidden it until it is reviewed. Only its author is sent such a post. */
  hidden: z.boolean(),
  /** Whether the viewer has reported it. */
  reported: z.boolean(),
});

export const postPageQuerySchema = z.object({
  cursor: z.optional(
    z.string().check(z.regex(/^\d{1,15}_[\da-f-]{36}$/, 'That is not a page of posts.'))
  ),
});

export const postPageSchema = z.object({
  posts: z.array(postSchema),
  cursor: z.nullable(z.string()),
});

export type PostDraft = z.infer<typeof postDraftSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostPage = z.infer<typeof postPageSchema>;
