import type { FillMarker } from '../../deletion/testing/marker-shape';

/** A circle that a friend is in and a guest was removed from, with usuals, a seat and a schedule. */
export const fill: FillMarker = async ({ person, others: [friend, guest], call }) => {
  const { marker } = person;
  const name = `${marker} home`;
  const { id, inviteUrl } = await call(person, 'POST', '/circles', {
    name,
    timeZone: 'Asia/Tokyo',
  });
  const at = `/circles/${id}`;
  for (const other of [friend, guest]) await call(other, 'POST', '/circles/join', { inviteUrl });
  await call(person, 'POST', `${at}/remove`, { memberId: guest.id });
  const { members } = await call(person, 'POST', `${at}/seats`, { name: `Pop ${marker}` });
  const usuals = [{ label: `Dal ${marker}` }];
  await call(person, 'PUT', `${at}/usuals`, { usuals, standIn: true, diets: ['vegan'] });
  await call(person, 'PUT', `${at}/usuals`, { usuals, seatId: members.at(-1).id });

  const { code } = await call(person, 'POST', `${at}/spins`);
  await call(person, 'PUT', `/groups/${code}/pick`, { label: `Pho ${marker}` });
  // Days away, so that no spin opens by itself in the middle of a test.
  const weekdays = [((new Date().getUTCDay() + 3) % 7) + 1];
  await call(person, 'PUT', `${at}/schedule`, { weekdays, time: '18:00' });
};
