import type { FillMarker } from '../../deletion/testing/marker-shape';

export const fill: FillMarker = async ({ person, others, call, uploadPhoto }) => {
  const [friend, , foe] = others;
  await call(person, 'PUT', `/follows/${friend.handle}`);
  await call(friend, 'PUT', `/follows/${person.handle}`);
  await call(person, 'PUT', `/blocks/${foe.handle}`);
  await call(foe, 'PUT', `/blocks/${person.handle}`);
  const photoUrl = await uploadPhoto(person);
  for (const meal of ['Breakfast', 'Lunch', 'Dinner']) {
    await call(person, 'POST', '/posts', { photoUrl, caption: `${meal} with ${person.marker}` });
  }
};
