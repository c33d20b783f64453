import fc from 'fast-check';
import { expect, test } from 'vitest';

import { characters, cleanLine } from '../common/text';
import { fitLabel, textWidth } from './label-fit';
import { layOutSlice, MIN_FONT_SIZE, wheelFrame } from './layout';

const SMALL_PHONE = wheelFrame(288);
const layOut = (label: string, count: number, frame = SMALL_PHONE) =>
  layOutSlice({ kind: 'text', label }, count, frame);

const PIECES = [...'aWi ', ' taco ', '👨‍👩‍👧‍👦', '🇯🇵', '寿', 'ラー', 'كب', 'ệ', 'कि', 'Ж'];
const labels = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 40, size: 'max' })
  .map((pieces) =>
    characters(cleanLine(pieces.join('')))
      .slice(0, 40)
      .join('')
      .trim()
  )
  .filter(Boolean);
const wheels = [
  labels,
  fc.integer({ min: 2, max: 20 }),
  fc.integer({ min: 240, max: 420 }),
] as const;

test('a label stays inside its slice, clear of the hub and the picture', () => {
  const property = fc.property(...wheels, (label, count, size) => {
    const frame = wheelFrame(size);
    const slice = layOut(label, count, frame);
    const { width, height, distance, picture } = slice;
    const [along, across] = slice.reads === 'along' ? [width, height] : [height, width];

    expect(slice.fontSize).toBeGreaterThanOrEqual(MIN_FONT_SIZE);
    for (const line of slice.lines) {
      expect(textWidth(line) * slice.fontSize).toBeLessThanOrEqual(width + 1e-6);
    }
    expect(distance - along / 2).toBeGreaterThan(frame.hub);
    expect(Math.hypot(distance + along / 2, across / 2)).toBeLessThan(frame.face);
    expect(Math.atan2(across / 2, distance - along / 2)).toBeLessThan(Math.PI / count + 1e-6);
    if (picture) expect(distance + along / 2).toBeLessThan(picture.distance - picture.size / 2);
  });
  fc.assert(property, { seed: 2, numRuns: 400 });
});

test('lines hold whole characters in order, and a cut is marked', () => {
  const property = fc.property(...wheels, (label, count, size) => {
    const { lines } = layOut(label, count, wheelFrame(size));
    const visible = (text: string) => characters(text).filter((c) => !' …-'.includes(c));
    const shown = lines.flatMap(visible);

    expect(shown.length).toBeGreaterThan(0);
    expect(shown).toEqual(visible(label).slice(0, shown.length));
    expect(lines.at(-1)!.endsWith('…')).toBe(shown.length < visible(label).length);
  });
  fc.assert(property, { seed: 3, numRuns: 400 });
});

test('two slices show forty characters in full on a small phone', () => {
  const label = 'Slow-roasted tomato and mozzarella pizza';
  expect(layOut(label, 2).lines.join(' ')).toBe(label);
});

test('a short label keeps a large size where a long one shrinks', () => {
  expect(layOut('Tacos', 8)).toMatchObject({ lines: ['Tacos'], fontSize: 13 });
  expect(layOut('Chickpea and spinach curry', 8).fontSize).toBeLessThan(13);
});

test('Japanese wraps between characters, but not before a long-vowel mark', () => {
  const room = { sizes: [10], widthAt: () => 30 };
  expect(fitLabel('味噌ラーメン', room).lines).toEqual(['味噌', 'ラーメ', 'ン']);
});

test('a word that is split shows a hyphen', () => {
  const room = { sizes: [10], widthAt: () => 35 };
  expect(fitLabel('Chickpea curry', room).lines).toEqual(['Chick-', 'pea', 'curry']);
});

test('a picture gives way before a word is cut', () => {
  expect(layOut('Tacos', 20).picture?.name).toBe('taco');
  expect(layOut('Mushroom risotto', 20)).toMatchObject({ isWhole: true, picture: undefined });
  const property = fc.property(...wheels, (label, count, size) => {
    const { isWhole, picture } = layOut(label, count, wheelFrame(size));
    return isWhole || !picture;
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});

test('every slice shows an owner, inside its edges and clear of the picture', () => {
  const property = fc.property(...wheels, fc.integer({ min: 1, max: 6 }), (label, ...wheel) => {
    const [count, size, owners] = wheel;
    const { picture, avatars } = layOutSlice(
      { kind: 'text', label },
      count,
      wheelFrame(size),
      owners
    );
    expect(avatars.length).toBeGreaterThan(0);
    let edge = -180 / count;
    for (const spot of [...(picture ? [picture] : []), ...avatars]) {
      const half = (Math.asin(spot.size / 2 / spot.distance) * 180) / Math.PI;
      expect(spot.offset - half).toBeGreaterThanOrEqual(edge);
      edge = spot.offset + half;
    }
    expect(edge).toBeLessThanOrEqual(180 / count);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});
