import { hasType, isNode, linesOf, textsOf, valuesOf } from './json-ld';

export interface PrintedStep {
  text: string;
  /** The step's `image` property, as written. */
  image?: unknown;
}

const NUMBERING = /^(?:step \d+[.):]?|\d{1,2}[.)])(?: |$)/i;
const HEADING = /^[^.]{1,80}:$/;

function piecesOf(instructions: unknown): PrintedStep[] {
  return valuesOf(instructions).flatMap((value): PrintedStep[] => {
    if (!isNode(value) || '@value' in value) return linesOf(value).map((text) => ({ text }));
    const inner = value.itemListElement ?? value.item;
    if (!inner || value.text) {
      return [{ text: linesOf(value.text || value.name).join('\n'), image: value.image }];
    }
    const [name] = hasType(value, 'HowToSection') ? textsOf(value.name) : [];
    return [...(name ? [{ text: name.replace(/:?$/, ':') }] : []), ...piecesOf(inner)];
  });
}

/** Steps without their own numbers. A heading is no step, so it opens the one that follows. */
export function readSteps(instructions: unknown): PrintedStep[] {
  const steps: PrintedStep[] = [];
  let headings: string[] = [];
  for (const piece of piecesOf(instructions)) {
    const text = piece.text.replace(NUMBERING, '');
    if (HEADING.test(text)) {
      headings.push(text);
    } else if (text) {
      steps.push({ ...piece, text: [...headings, text].join('\n') });
      headings = [];
    }
  }
  return steps;
}
