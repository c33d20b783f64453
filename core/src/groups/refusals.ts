import { Refusal } from '../common/refusal';
import { HOST_AWAY_MS, MAX_MEMBERS, MIN_PEOPLE_TO_SIT_OUT, MIN_PICKS } from './limits';

const REFUSALS = {
  wrong_code: [404, 'No group has that code. Check it with whoever invited you.'],
  // A stranger gets this whether or not the group exists, so that only joining can test a code.
  not_a_member: [404, 'You are not in a group with that code.'],
  removed: [403, 'The host removed you from this group.'],
  group_expired: [410, 'This group has expired. A code works for 24 hours.'],
  group_cancelled: [410, 'This group was cancelled.'],
  group_unanswered: [410, 'This group closed, since nobody had picked by its time.'],
  already_spun: [409, 'This group has already spun, and a spin is final.'],
  group_locked: [403, 'This group is locked. Ask the host to unlock it.'],
  group_full: [409, `This group is full. It holds ${MAX_MEMBERS} people.`],
  host_only: [403, 'Only the host can do that.'],
  too_few_picks: [409, `The wheel needs at least ${MIN_PICKS} picks to spin.`],
  member_gone: [404, 'That person is no longer in this group.'],
  not_a_seat: [403, 'People with their own phone choose for themselves.'],
  seat_name_taken: [409, 'Someone with that name has already been added.'],
  seat_cannot_host: [409, 'Only someone with their own phone can host.'],
  cannot_remove_self: [409, 'To take yourself out, leave the group.'],
  sitting_out: [409, 'The last winner sits this spin out.'],
  no_vetoes: [409, 'This group plays without vetoes.'],
  veto_spent: [409, 'You have used your veto.'],
  own_pick: [409, 'That is your own pick. Change it instead.'],
  pick_gone: [409, 'That pick is no longer on the wheel. You still have your veto.'],
  pick_struck: [409, 'That was vetoed, so it cannot come back. Pick something else.'],
  still_open: [409, 'This group has not spun yet.'],
  too_few_to_sit_out: [409, `Sitting out takes ${MIN_PEOPLE_TO_SIT_OUT} or more people.`],
  only_invited: [403, 'Add your pick first, to join.'],
  seat_is_member: [
    409,
    'Someone of that name is already here. Tap “They’re here” on their row, or use another name.',
  ],
  own_answer: [409, 'They have answered on their own phone, and only they can change it.'],
  no_surprise: [409, 'No other recipe suits all the shared diets.'],
  not_the_only_pick: [409, 'The picks have changed. Have another look.'],
  time_has_passed: [400, 'That time has passed. Choose a later one.'],
  time_after_closing: [400, 'The group closes before then. It stays open for 24 hours.'],
  only_in_circles: [403, 'Only a member of the circle can take over.'],
  host_is_here: [409, `The host was here in the last ${HOST_AWAY_MS / 60_000} minutes.`],
  spin_is_near: [409, 'The wheel spins by itself within the hour.'],
} as const;

export type GroupRefusalCode = keyof typeof REFUSALS;

export function refusalsFrom<Code extends string>(
  table: Record<Code, readonly [status: number, message: string]>
): (code: Code) => Refusal {
  return (code) => new Refusal(table[code][0], code, table[code][1]);
}

export const groupRefusal = refusalsFrom(REFUSALS);
