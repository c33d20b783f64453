import { escapeUTF8 } from 'entities';

export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (part instanceof Markup) return part.source;
  return part || part === 0 ? escapeUTF8(String(part)) : '';
}

/** Markup in which every value is text, unless it is markup made here. */
export function html(pieces: TemplateStringsArray, ...parts: Part[]): Markup {
  const tight = pieces.map((piece) => piece.replace(/\s+/g, ' '));
  return new Markup(String.raw({ raw: tight }, ...parts.map(sourceOf)).trim());
}
