import { instantSchema } from '../common/calendar';
import { choiceSchema } from '../food/choice';
import { dietListSchema } from '../food/diets';
import * as z from '../z';

const statusSchema = z.enum(['open', 'spun', 'closed']);

const namedAccountSchema = z.object({ userId: z.uuid(), displayName: z.string() });

const memberSchema = z.object({
  id: z.uuid(),
  /** Null for a seat: someone without a phone, whom a host added. */
  userId: z.nullable(z.uuid()),
  displayName: z.string(),
  avatarUrl: z.nullable(z.string()),
  seatedBy: z.nullable(namedAccountSchema),
  turn: z.enum(['choosing', 'picked', 'passed', 'sittingOut']),
  /** Only what they chose to share with this group, and only until the spin. */
  diets: dietListSchema,
  hasVeto: z.boolean(),
  /** Wins in the circle before this spin. */
  earlierWins: z.int(),
  /** In a circle's spin, but not in the circle. */
  guest: z.boolean(),
  /** One of their usuals stands in if they have not answered by the set time. */
  hasStandIn: z.boolean(),
  /** Whose phone their answer was entered on, if they have their own and it was another. */
  enteredBy: z.nullable(namedAccountSchema),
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
  /** A usual that stood in for someone who had not answered. */
  standIn: z.boolean(),
  /** Its words went with whoever entered them, so its label names no meal. */
  erased: z.boolean(),
});

/** A group as every one of its members sees it. */
export const groupStateSchema = z.object({
  id: z.uuid(),
  code: z.string(),
  inviteUrl: z.string(),
  title: z.string(),
  circleId: z.nullable(z.uuid()),
  status: statusSchema,
  cancelled: z.boolean(),
  /** It closed because its set time found no pick. */
  unanswered: z.boolean(),
  locked: z.boolean(),
  version: z.int(),
  hostId: z.nullable(z.uuid()),
  /** In a circle: when the host will have been away for long enough to be taken over from. */
  hostAwayAt: z.nullable(instantSchema),
  /** The name of the host before, if the present one took over. */
  takenOverFrom: z.nullable(z.string()),
  /** The time that the host set. */
  spinAt: z.nullable(instantSchema),
  whenAllPicked: z.boolean(),
  /** Set while everyone has picked and the last seconds run. */
  countdownEndsAt: z.nullable(instantSchema),
  /** A rule that has lapsed is false. */
  rules: z.object({ oneVetoEach: z.boolean(), lastWinnerSitsOut: z.boolean() }),
  /** Longest-standing first. */
  members: z.array(memberSchema),
  invited: z.array(
    z.pick(memberSchema, {
      id: true,
      userId: true,
      displayName: true,
      avatarUrl: true,
      earlierWins: true,
    })
  ),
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
  /** The result is the only pick, taken with no wheel and no win. */
  withoutWheel: z.boolean(),
  /** The members credited with the win: the owners of the result and of every equal pick. */
  winnerIds: z.array(z.uuid()),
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
  circleId: z.nullable(z.uuid()),
  /** False for a circle's result from a spin that you were not in, which you cannot open. */
  attended: z.boolean(),
  spinAt: z.nullable(instantSchema),
  hostName: z.nullable(z.string()),
  memberCount: z.int(),
  awaitsMyPick: z.boolean(),
  spinOfDay: z.int(),
  result: z.nullable(
    z.object({
      choice: choiceSchema,
      /** Null for a former member. */
      pickedBy: z.nullable(z.string()),
      /** The owners of equal picks. */
      alsoPickedBy: z.array(z.string()),
      mine: z.boolean(),
      erased: z.boolean(),
      withoutWheel: z.boolean(),
      decidedAt: instantSchema,
    })
  ),
  createdAt: instantSchema,
});

export const groupListSchema = z.object({
  invitations: z.array(groupSummarySchema),
  open: z.array(groupSummarySchema),
  past: z.array(groupSummarySchema),
  /** Asks for older past groups; null when there are none. */
  cursor: z.nullable(z.string()),
});

/** Spins that have a result, newest first. */
export const resultListSchema = z.object({
  results: z.array(groupSummarySchema),
  cursor: z.nullable(z.string()),
});

export type ResultList = z.infer<typeof resultListSchema>;
export type GroupStatus = z.infer<typeof statusSchema>;
export type GroupState = z.infer<typeof groupStateSchema>;
export type UntimedState = Omit<GroupState, 'askedAt' | 'serverTime'>;
export type LobbyMember = z.infer<typeof memberSchema>;
export type LobbyPick = z.infer<typeof pickSchema>;
export type GroupSummary = z.infer<typeof groupSummarySchema>;
export type GroupList = z.infer<typeof groupListSchema>;
