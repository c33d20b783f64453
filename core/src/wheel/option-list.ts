import { Refusal } from '../common/refusal';
import { cleanLine, fitsIn, shorten } from '../common/text';
import { MAX_LABEL_LENGTH } from '../food/choice';
import { withoutChatDetails, withoutMarkdown } from './pasted-lines';
import { kindOfFood } from './picture';

export const MAX_LIST_LENGTH = 5000;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BULLET = String.raw`[•◦▪▫●○■□‣⁃·・☐☑✓✔✅➤→]\ufe0f?|[-*+–—](?!\S*\d)|[-*+–—>]\s|\[[ xX]?\]`;
const NUMBER = String.raw`\(?[\d０-９٠-٩]{1,3}(?:[.．](?!\d)|[)）、]|:\s|\s[-–]\s|\t|\ufe0f?\u20e3)|[a-z]\)`;
const MARKER = new RegExp(String.raw`^(?:(?:${BULLET}|${NUMBER})\s*)+`);
// A one-line field flattens a pasted list, which leaves its markers in the middle of the line.
const INNER_BULLET = /\s*[•◦▪●‣]\s*/;
const INNER_DASH = /\s(?=[-*]\s)/;
const INNER_NUMBER = /\s(?=\d{1,2}[.)]\s)/;
const HEADING = /^#{1,6}\s|^```|[:：]$/;
const EDGE_SEPARATORS = /^[\s,;，、；،؛|]+|[\s,;，、；،؛|]+$/g;
/** A run up to a separator, which doesn't count inside quotes, brackets or a number such as 1,5. */
const runUpTo = (separators: string): RegExp =>
  new RegExp(String.raw`(?:"[^"]*"|“[^“”]*”|\([^()]*\)|\d,\d|[^${separators}])+`, 'g');
const CELL = runUpTo(';；؛|\t');
const ITEM = runUpTo(',，、،');
const QUOTED = /^"(.*)"$|^“(.*)”$/;
const LAST_CONJUNCTION = /^\s*(?:or|and|&)\s/i;
/** "or", or a slash between words: not the one in "1/2" or "w/o". Quotes, brackets and links hide both. */
const ALTERNATIVE =
  /"[^"]*"|“[^“”]*”|\([^()]*\)|(?:https?:|www\.)\S*|(\sor\s|\s\/\s|(?<=[a-zà-ɏ]{2})\/(?=\s?[a-zà-ɏ]{2}))/gi;
const PAIR = /^([^"“(]+?)\s(?:and|&)\s(.+)$/i;
const TITLE_WORDS = /\b(?:ideas|list|options|menu|meals|dinners|plan|to (?:eat|try|cook))\b|\?$/i;
const DIRECTION_MARKS = /[\u200e\u200f]/g;

function unflatten(line: string): string[] {
  if (/^1[.)]\s/.test(line)) return line.split(INNER_NUMBER);
  if (/^[-*]\s/.test(line)) return line.split(INNER_DASH);
  return line.split(INNER_BULLET).map((part) => (part === line ? part : `• ${part}`));
}

function splitAlternatives(item: string): string[] {
  const parted = item.replace(ALTERNATIVE, (match, separator) => (separator ? '\n' : match));
  return parted === item ? [item] : parted.replace(/\?+$/, '').split('\n');
}

/** A meal, or a name such as a restaurant's; not "cheese" in "Mac and Cheese". */
function standsAlone(words: string): boolean {
  const kind = kindOfFood(words);
  return kind ? kind === 'meal' : words.charAt(0) !== words.charAt(0).toLowerCase();
}

/** The end of a list, where "and" may part two options or join one. */
function splitLast(item: string): string[] {
  if (LAST_CONJUNCTION.test(item)) return [item.replace(LAST_CONJUNCTION, '')];
  const pair = PAIR.exec(item.trim())?.slice(1);
  return pair?.every(standsAlone) ? pair : [item];
}

function splitItems(line: string): string[] {
  // Where tabs or semicolons part the options, commas belong to their names.
  const cells = line.match(CELL) ?? [];
  const items = cells.length > 1 ? cells : (line.match(ITEM) ?? []);
  return items
    .flatMap((item, index) => (index > 0 && index === items.length - 1 ? splitLast(item) : item))
    .flatMap(splitAlternatives);
}

/** Whether a note's first line names the list: by its words, or by standing apart with no food. */
function hasTitle([first = '', ...rest]: readonly string[]): boolean {
  const items = rest.filter(Boolean);
  if (items.length === 0 || MARKER.test(first) || splitItems(first).length > 1) return false;
  if (TITLE_WORDS.test(first) && !items.some((line) => TITLE_WORDS.test(line))) return true;
  const standsApart =
    items.every((line) => MARKER.test(line)) ||
    (items.length > 1 && rest.lastIndexOf('') < rest.findIndex(Boolean) && rest[0] === '');
  return standsApart && !kindOfFood(first);
}

/** The lines that hold options, clean and without what a chat or a note adds. */
function linesOf(text: string): string[] {
  const copied = text
    .replace(DIRECTION_MARKS, '')
    .trim()
    .split(LINE_BREAK)
    .map((line) => line.split('\t').map(cleanLine).join('\t').replace(EDGE_SEPARATORS, ''));
  const messages = withoutChatDetails(copied);
  const lines = messages.map(withoutMarkdown);
  const all = (messages === copied && hasTitle(lines) ? lines.slice(1) : lines).filter(Boolean);
  return copied.length === 1 ? all.flatMap(unflatten) : all.filter((line) => !HEADING.test(line));
}

function tidy(item: string): string {
  const text = cleanLine(item).replace(EDGE_SEPARATORS, '');
  const [, straight, curly] = QUOTED.exec(text) ?? [];
  return cleanLine(straight?.replaceAll('""', '"') ?? curly ?? text);
}

function splitList(text: string): string[] {
  const lines = linesOf(text);
  // Among lines that hold one option each, a rare comma is part of a name: "Ham, egg and chips".
  const plain = lines.filter((line) => !MARKER.test(line));
  const listsInLines = plain.filter((line) => splitItems(line).length > 1).length;
  const splitsLines = listsInLines * 2 >= plain.length;

  return lines
    .flatMap((line) => {
      if (MARKER.test(line)) return line.replace(MARKER, '');
      return splitsLines ? splitItems(line) : line.split('\t');
    })
    .map(tidy)
    .filter(Boolean);
}

/** The labels in typed or pasted text: one option, or a list by lines, commas, bullets or numbers. */
export function readOptionList(text: string): string[] {
  if (text.length > MAX_LIST_LENGTH) {
    throw new Refusal(400, 'list_too_long', 'That is too much text. Paste a shorter list.');
  }
  const labels = splitList(text);
  if (labels.length === 0) throw new Refusal(400, 'empty_label', 'Type something to eat first.');
  const overlong = labels.find((label) => !fitsIn(label, MAX_LABEL_LENGTH));
  if (overlong !== undefined) {
    const message = `“${shorten(overlong, 20)}” is too long. Use at most ${MAX_LABEL_LENGTH} characters.`;
    throw new Refusal(400, 'label_too_long', message);
  }
  return labels;
}

/** A line that was read as a list, as the one label that it could be instead. */
export function asOneLabel(text: string): string | undefined {
  const label = cleanLine(text);
  const isOneLine = !LINE_BREAK.test(text.trim());
  return isOneLine && fitsIn(label, MAX_LABEL_LENGTH) ? label : undefined;
}

/** Labels as text that `readOptionList` reads back unchanged. */
export function writeOptionList(labels: readonly string[]): string {
  const wouldSplit = (label: string): boolean => splitItems(`x, ${label}`).length > 2;
  return labels.map((label) => (wouldSplit(label) ? `"${label}"` : label)).join(', ');
}

/**
 * A field's text after lines were pasted into it, as what was typed and what was pasted, so that
 * the two do not run together. `selected` is what the paste replaced, as far as that is known.
 */
export function separatePaste(
  before: string,
  after: string,
  selected: { start: number; end: number }
): string[] {
  for (const [head, tail] of [
    [before.slice(0, selected.start), before.slice(selected.end)],
    [before, ''],
  ] as const) {
    if (!after.startsWith(head) || !after.endsWith(tail)) continue;
    const pasted = after.slice(head.length, after.length - tail.length);
    // One line with a break at its end goes on from what was typed.
    if (!LINE_BREAK.test(pasted.trim())) break;
    return [head + tail, pasted].filter((part) => part.replace(EDGE_SEPARATORS, ''));
  }
  return [after];
}
