// What a chat or a note puts around the lines that a person meant to copy.
import { kindOfFood } from './picture';

const TIME = String.raw`\d{1,2}:\d\d(?::\d\d)?(?:\s?[ap]\.?m\.?)?`;
const HAS_TIME = new RegExp(TIME, 'i');
const ONLY_TIME = new RegExp(String.raw`^[[(]?${TIME}[\])]?$`, 'i');
const CLOSING_TIME = new RegExp(String.raw`\s[[(]?${TIME}[\])]?$`, 'i');
/** "[1/10, 18:02] Sam: …", "10/01/27, 18:02 - Sam: …" and "Sam (18:02): …". */
const STAMPED_MESSAGE = new RegExp(String.raw`^[^:]{0,40}?${TIME}[^:]{0,60}:\s(.+)$`, 'i');
const SENT_MESSAGE = /^[^:,]{1,30}:\s(.+)$/;

/** The messages of a copied chat, or the same lines if they are not one. */
export function withoutChatDetails(lines: readonly string[]): readonly string[] {
  const filled = lines.filter(Boolean);
  if (filled.some((line) => STAMPED_MESSAGE.test(line))) {
    return filled.flatMap(
      (line) => STAMPED_MESSAGE.exec(line)?.[1] ?? (HAS_TIME.test(line) ? [] : line)
    );
  }
  if (filled.length < 2) return lines;
  if (filled.every((line) => SENT_MESSAGE.test(line))) {
    return filled.map((line) => line.replace(SENT_MESSAGE, '$1').replace(CLOSING_TIME, ''));
  }
  // Or the sender and the time have lines of their own above a message, or the time below it.
  const timesFollow = ONLY_TIME.test(filled.at(-1) ?? '');
  const isSender = (index: number): boolean =>
    !timesFollow && ONLY_TIME.test(filled[index + 1] ?? '');
  const [first = ''] = filled;
  const opensWithTime =
    (HAS_TIME.test(first) && !kindOfFood(first)) || ONLY_TIME.test(filled[1] ?? '');
  const messages = filled.filter((line, index) => !HAS_TIME.test(line) && !isSender(index));
  return opensWithTime && messages.length > 0 ? messages : lines;
}

const EMPHASIS = /(?<![^\s(,>-])(\*{1,3}|_{1,3}|~~|`)(?=[^\s*_`])([^*_~`]*[^\s*_~`])\1/g;
const LINK = /\[([^[\]]{2,})\]\([^()\s]*\)/g;
const RULE = /^([-=*_—])\1{2,}$/;

/** A line without Markdown's emphasis and links. A rule across the page becomes a blank line. */
export function withoutMarkdown(line: string): string {
  return line.replace(RULE, '').replace(LINK, '$1').replace(EMPHASIS, '$2');
}
