import { Refusal } from '../common/refusal';
import { cleanLine, fitsIn, shorten } from '../common/text';
import { MAX_LABEL_LENGTH } from '../food/choice';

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
const LAST_CONJUNCTION = /^\s*(?:or|and)\s/i;

function unflatten(line: string): string[] {
  if (/^1[.)]\s/.test(line)) return line.split(INNER_NUMBER);
  if (/^[-*]\s/.test(line)) return line.split(INNER_DASH);
  return line.split(INNER_BULLET).map((part) => (part === line ? part : `• ${part}`));
}

function splitItems(line: string): string[] {
  // Where tabs or semicolons part the options, commas belong to their names.
  const cells = line.match(CELL) ?? [];
  const items = cells.length > 1 ? cells : (line.match(ITEM) ?? []);
  return items.map((item, index) =>
    index > 0 && index === items.length - 1 ? item.replace(LAST_CONJUNCTION, '') : item
  );
}

function tidy(item: string): string {
  const text = cleanLine(item).replace(EDGE_SEPARATORS, '');
  const [, straight, curly] = QUOTED.exec(text) ?? [];
  return cleanLine(straight?.replaceAll('""', '"') ?? curly ?? text);
}

function splitList(text: string): string[] {
  const all = text
    .split(LINE_BREAK)
    .map((line) => line.split('\t').map(cleanLine).join('\t').replace(EDGE_SEPARATORS, ''))
    .filter(Boolean);
  const lines = all.length === 1 ? all.flatMap(unflatten) : all.filter((l) => !HEADING.test(l));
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

/** Labels as text that `readOptionList` reads back unchanged. */
export function writeOptionList(labels: readonly string[]): string {
  return labels.map((label) => (splitItems(label).length > 1 ? `"${label}"` : label)).join(', ');
}
