import { refusalsFrom } from '../groups/refusals';
import { MAX_MEMBERS } from '../groups/limits';
import { MAX_CIRCLES } from './limits';

export const circleRefusal = refusalsFrom({
  // A stranger gets this whether or not the circle exists.
  circle_not_found: [404, 'You are not in that circle.'],
  wrong_link: [404, 'That link opens no circle. It may have been reset, so ask for a new one.'],
  removed_from_circle: [403, 'You were removed from this circle.'],
  not_in_circle: [403, 'The next spin is for the circle’s members. Ask one of them for its link.'],
  // It does not say who, or which way round.
  cannot_join: [403, 'You cannot join these people.'],
  circle_full: [409, `This circle is full. It holds ${MAX_MEMBERS} people.`],
  too_many_circles: [409, `You are in ${MAX_CIRCLES} circles. Leave one first.`],
  owner_only: [403, 'Only the circle’s owner can do that.'],
  not_in_this_circle: [404, 'That person is no longer in this circle.'],
  cannot_own: [409, 'Only a member with their own phone can own the circle.'],
  cannot_remove_self: [409, 'To take yourself out, leave the circle.'],
  seat_cannot_stand_in: [409, 'Only someone with their own phone can let a usual stand in.'],
  unknown_time_zone: [400, 'That is not a known time zone. Give one such as Europe/Berlin.'],
  no_schedule: [404, 'This circle has no schedule.'],
});
