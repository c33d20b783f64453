import { instantSchema } from '../common/calendar';
import { choiceSchema } from '../food/choice';
import { dietListSchema } from '../food/diets';
import * as z from '../z';

const statusSchema = z.enum(['open', 'spun', 'closed']);

const memberSchema = z.object({
  id: z.uuid(),
  /** Null for a seat: someone without a phone, whom a host added. */
  userId: z.nullable(z.uuid()),
  displayName: z.string(),
  avatarUrl: z.nullable(z.string()),
  seatedBy: z.nullable(z.object({ userId: z.uuid(), displayName: z.string() })),
  turn: z.enum(['choosing', 'picked', 'passed', 'sittingOut']),
  /** Only what they chose to share with this group, and only until the spin. */
  diets: dietListSchema,
  hasVeto: z.boolean(),
  /** Wins in the earlier groups of these people. */
  earlierWins: z.int(),
});

const pickSchema = z.extend(choiceSchema, {
  id: z.uuid(),
  /** Null once its owner's account is deleted. */
  memberId: z.nullable(z.uuid()),
  userId: z.nullable(z.uuid()),
  placeId: z.nullable(z.string()),
  recipeId: z.nullable(z.string()),
  /** The shared diets that it is known not to suit. */
  clashes: dietListSchema,
});

/** A group as every one of its members sees it. */
export const groupStateSchema = z.object({
  id: z.uuid(),
  code: z.string(),
  inviteUrl: z.string(),
  title: z.string(),
  status: statusSchema,
  cancelled: z.boolean(),
  locked: z.boolean(),
  version: z.int(),
  hostId: z.nullable(z.uuid()),
  rules: z.object({ oneVetoEach: z.boolean(), lastWinnerSitsOut: z.boolean() }),
  /** Longest-standing first. */
  members: z.array(memberSchema),
  invited: z.array(z.pick(memberSchema, { id: true, displayName: true, earlierWins: true })),
  /** The wheel's slices, in order. */
  picks: z.array(pickSchema),
  struck: z.array(
    z.object({
      id: z.uuid(),
      label: z.string(),
      memberId: z.nullable(z.uuid()),
      struckBy: z.nullable(z.string()),
    })
  ),
  resultPickId: z.nullable(z.uuid()),
  revealAt: z.nullable(instantSchema),
  /** How often these people spun before this group. */
  earlierSpins: z.int(),
  /** 1 for their first spin of the day, 2 for the second. */
  spinOfDay: z.int(),
  /** Whether someone has started these people's next group, and it is still open. */
  followUpOpen: z.boolean(),
  createdAt: instantSchema,
  closesAt: instantSchema,
  /** When the request arrived and when it was answered: a device sets its clock by the two. */
  askedAt: instantSchema,
  serverTime: instantSchema,
});

const groupSummarySchema = z.object({
  code: z.string(),
  title: z.string(),
  status: statusSchema,
  cancelled: z.boolean(),
  hostName: z.nullable(z.string()),
  memberCount: z.int(),
  awaitsMyPick: z.boolean(),
  spinOfDay: z.int(),
  result: z.nullable(z.object({ choice: choiceSchema, pickedBy: z.nullable(z.string()) })),
  createdAt: instantSchema,
});

export const groupListSchema = z.object({
  invitations: z.array(groupSummarySchema),
  open: z.array(groupSummarySchema),
  past: z.array(groupSummarySchema),
  /** Asks for older past groups; null when there are none. */
  cursor: z.nullable(z.string()),
});

export type GroupStatus = z.infer<typeof statusSchema>;
export type GroupState = z.infer<typeof groupStateSchema>;
export type UntimedState = Omit<GroupState, 'askedAt' | 'serverTime'>;
export type LobbyMember = z.infer<typeof memberSchema>;
export type LobbyPick = z.infer<typeof pickSchema>;
export type GroupSummary = z.infer<typeof groupSummarySchema>;
export type GroupList = z.infer<typeof groupListSchema>;
