import { instantSchema } from '../common/calendar';
import { choiceSchema } from '../food/choice';
import { dietListSchema } from '../food/diets';
import { groupStateSchema } from '../groups/state';
import * as z from '../z';

const memberSchema = z.object({
  id: z.uuid(),
  /** Null for a seat. */
  userId: z.nullable(z.uuid()),
  displayName: z.string(),
  avatarUrl: z.nullable(z.string()),
  /** The account that added a seat. It may remove the seat, as the owner may. */
  addedBy: z.nullable(z.uuid()),
  wins: z.int(),
  sitsOutNext: z.boolean(),
});

/** A circle as one of its members sees it. */
export const circleStateSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  inviteUrl: z.string(),
  ownerId: z.uuid(),
  timeZone: z.string(),
  /** The zone is only an offset from UTC, until the owner's device gives its own. */
  timeZoneGuessed: z.boolean(),
  rules: z.object({
    oneVetoEach: z.boolean(),
    lastWinnerSitsOut: z.boolean(),
    whenAllPicked: z.boolean(),
  }),
  /** Longest-standing first. */
  members: z.array(memberSchema),
  invited: z.array(memberSchema),
  /** Shown to the owner only, who may let them back. */
  removed: z.array(z.object({ userId: z.uuid(), displayName: z.string() })),
  /** How often its wheel has spun. */
  spins: z.int(),
  /** The code of its open spin. */
  openCode: z.nullable(z.string()),
  schedule: z.nullable(
    z.object({
      weekdays: z.array(z.int()),
      time: z.string(),
      hostId: z.uuid(),
      paused: z.boolean(),
    })
  ),
  nextSpinAt: z.nullable(instantSchema),
  /** The schedule's next times, for a device to show in its own zone and to remind of. */
  upcoming: z.array(instantSchema),
});

export const circleListSchema = z.object({ circles: z.array(circleStateSchema) });

const usualsOfOneSchema = z.object({
  pinned: z.array(choiceSchema),
  /** What is pinned, then what they pick most and latest. */
  usuals: z.array(choiceSchema),
  standIn: z.boolean(),
  diets: dietListSchema,
});

/** Your own usuals in a circle, and those of its seats. */
export const circleUsualsSchema = z.extend(usualsOfOneSchema, {
  seats: z.array(z.extend(usualsOfOneSchema, { seatId: z.uuid() })),
  suggestions: z.array(choiceSchema),
});

/** What the picker of one spin offers you. Nothing in it has been vetoed. */
export const pickerSchema = z.object({
  usuals: z.array(choiceSchema),
  seats: z.array(z.object({ seatId: z.uuid(), usuals: z.array(choiceSchema) })),
  /** What these people picked before, commonest first, to complete what is typed. */
  suggestions: z.array(choiceSchema),
});

export const tonightSchema = z.object({
  /** This answer holds for as long as `GET /sync` gives the same `tonight`, or until `staleAt`. */
  hint: z.string(),
  staleAt: z.nullable(instantSchema),
  /** The spin that concerns you now: an open one, or a result of the last hours. */
  spin: z.nullable(groupStateSchema),
  /** Your usuals for that spin, or without an open one for the first circle. */
  usuals: z.array(choiceSchema),
  /** The latest used first. */
  circles: z.array(circleStateSchema),
});

export type CircleState = z.infer<typeof circleStateSchema>;
export type CirclePerson = z.infer<typeof memberSchema>;
export type CircleList = z.infer<typeof circleListSchema>;
export type CircleUsuals = z.infer<typeof circleUsualsSchema>;
export type Picker = z.infer<typeof pickerSchema>;
export type Tonight = z.infer<typeof tonightSchema>;
