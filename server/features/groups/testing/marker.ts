import type { FillMarker } from '../../deletion/testing/marker-shape';

/** A group that has spun, its repeat (which carries a title and a seat over), and an open one. */
export const fill: FillMarker = async ({ person, others: [friend, guest], call }) => {
  const { marker } = person;
  const spun = await call(person, 'POST', '/groups', {
    title: `${marker} night`,
    oneVetoEach: true,
  });
  const at = `/groups/${spun.code}`;
  await call(friend, 'POST', `${at}/join`);
  const { members } = await call(person, 'POST', `${at}/seats`, { name: `Gran ${marker}` });
  const seatId = members.at(-1).id;
  const { picks } = await call(person, 'PUT', `${at}/pick`, { label: `Liver ${marker}` });
  await call(friend, 'POST', `${at}/veto`, { pickId: picks[0].id });
  await call(person, 'PUT', `${at}/pick`, { label: `Tacos ${marker}` });
  await call(person, 'PUT', `${at}/pick`, { label: `Stew ${marker}`, seatId });
  await call(person, 'POST', `${at}/spin`);

  const repeat = await call(friend, 'POST', `${at}/again`);
  await call(person, 'POST', `/groups/${repeat.code}/join`);
  await call(person, 'PUT', `/groups/${repeat.code}/pick`, { label: `Soup ${marker}` });

  const open = await call(person, 'POST', '/groups', { title: `${marker} lunch` });
  await call(guest, 'POST', `/groups/${open.code}/join`);
  await call(person, 'PUT', `/groups/${open.code}/diets`, { diets: ['vegan'] });
};
