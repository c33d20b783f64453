import { faceOf } from './faces';

const named = (displayName, guest?) => ({ id: displayName, displayName, avatarUrl: null, guest });

it('keeps the colours of a circle’s members, whoever visits', () => {
  const family = ['Sam', 'Alex', 'Jo', 'Nana', 'Mia'].map((name) => named(name));
  const colorsAmong = (people) => family.map((person) => faceOf(person, people).color);
  for (const visitor of ['Max', 'Ada', 'Ines', 'Wen']) {
    expect(colorsAmong([named(visitor, true), ...family])).toEqual(colorsAmong(family));
  }
});
