import { characters } from '../common/text';

export const LINE_HEIGHT = 1.15;

// Widths in ems: Roboto Bold's for Latin, and generous guesses for the system's fallback fonts.
const WIDTHS: [RegExp, number][] = [
  [/^[ ',.:;!|ijlI]/, 0.28],
  [/^[-()/"’frt]/, 0.37],
  [/^[mwMW@%æœÆŒ]/, 0.88],
  [/^[A-Z&…]/, 0.69],
  [/^[\0-\u024f]/, 0.56],
  [/^[ЖМФШЩЫЮжмфшщыю]/, 0.92],
  [/^[\u0250-\u052f]/, 0.65],
  [/^[\u0590-\u06ff]/, 0.58],
  [/^[\u2e80-\ud7af\uff00-\uffef]/, 1],
];
const EMOJI_WIDTH = 1.28;
const OTHER_WIDTH = 0.95;
const EMOJI = /[\u2190-\u2bff\ufe0f\ud800-\udfff]/;
/** A line may end after these: spaces, hyphens, and the scripts that put no space between words. */
const BREAKS_AFTER = /[ /\-\u0e00-\u0eff\u2190-\u9fff\ud800-\udfff\uff00-\uffef]/;
const CLINGS_TO_PREVIOUS = /^[、。，！？）」ーっゃゅょッャュョァィゥェォ]/;
const ELLIPSIS = '…';
const HYPHEN = '-';

export interface FittedLabel {
  lines: string[];
  fontSize: number;
  /** False when it is cut short, or split inside a word. */
  isWhole: boolean;
}

export interface LabelRoom {
  /** Font sizes to try, largest first. */
  sizes: readonly number[];
  /** The width that the slice leaves for a block of this height; 0 or less when it has none. */
  widthAt: (height: number) => number;
}

function characterWidth(character: string): number {
  if (EMOJI.test(character)) return EMOJI_WIDTH;
  const base = character.normalize('NFD');
  return WIDTHS.find(([pattern]) => pattern.test(base))?.[1] ?? OTHER_WIDTH;
}

interface Glyph {
  text: string;
  width: number;
  mayEndLine: boolean;
}

function glyphsOf(text: string): Glyph[] {
  return characters(text).map((character, index, all) => ({
    text: character,
    width: characterWidth(character),
    mayEndLine:
      index === all.length - 1 ||
      (BREAKS_AFTER.test(character) && !CLINGS_TO_PREVIOUS.test(all[index + 1] ?? '')),
  }));
}

/** The estimated width of a line, in ems. */
export function textWidth(text: string): number {
  return glyphsOf(text).reduce((sum, { width }) => sum + width, 0);
}

/** How many glyphs fit in `ems`. A space may hang over the end. */
function countFitting(glyphs: readonly Glyph[], ems: number): number {
  let used = 0;
  const over = glyphs.findIndex(({ text, width }) => (used += width) > ems && text !== ' ');
  return over === -1 ? glyphs.length : over;
}

const spell = (glyphs: readonly Glyph[]): string =>
  glyphs
    .map(({ text }) => text)
    .join('')
    .trim();

interface Wrapping {
  lines: string[];
  /** Glyphs that found no room. */
  left: number;
  splitsWord: boolean;
}

function wrap(glyphs: readonly Glyph[], ems: number, maxLines: number): Wrapping {
  const lines: string[] = [];
  let rest = glyphs;
  let splitsWord = false;
  while (rest.length > 0) {
    let end = countFitting(rest, ems);
    if (end < rest.length && lines.length === maxLines - 1) {
      end = countFitting(rest, ems - characterWidth(ELLIPSIS));
      lines.push(spell(rest.slice(0, end)) + ELLIPSIS);
      return { lines, left: rest.length - end, splitsWord };
    }
    const wordEnd = rest.slice(0, end).findLastIndex(({ mayEndLine }) => mayEndLine) + 1;
    splitsWord ||= wordEnd === 0;
    end = wordEnd || Math.max(countFitting(rest, ems - characterWidth(HYPHEN)), 1);
    lines.push(spell(rest.slice(0, end)) + (wordEnd ? '' : HYPHEN));
    rest = rest.slice(end);
  }
  return { lines, left: 0, splitsWord };
}

const MAX_LINES = 4;
const MIN_LINE_EMS = 3;
/** Splitting a word must show this many more characters to be worth it. */
const SPLIT_COST = 6;

/**
 * Sets one label in its own slice: as large as shows all of it, or else at the smallest size, cut
 * between characters.
 */
export function fitLabel(label: string, { sizes, widthAt }: LabelRoom): FittedLabel {
  const glyphs = glyphsOf(label);
  let best = { lines: [ELLIPSIS], fontSize: sizes.at(-1) ?? 0, cost: Infinity };
  for (const fontSize of sizes) {
    for (let maxLines = 1; maxLines <= MAX_LINES; maxLines += 1) {
      const ems = widthAt(maxLines * fontSize * LINE_HEIGHT) / fontSize;
      if (ems < MIN_LINE_EMS) break;
      const { lines, left, splitsWord } = wrap(glyphs, ems, maxLines);
      const cost = left + (splitsWord ? SPLIT_COST : 0);
      if (cost === 0) return { lines, fontSize, isWhole: true };
      if (cost < best.cost) best = { lines, fontSize, cost };
    }
  }
  return { lines: best.lines, fontSize: best.fontSize, isWhole: false };
}
