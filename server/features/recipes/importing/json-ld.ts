import { cleanLine, cleanParagraphs, foldText } from '@meal-decider/core/common/text';
import { decodeHTML } from 'entities';

export type JsonNode = Record<string, unknown>;

const MAX_DEPTH = 32;
const LINE_ENDING_TAG = /<\/?(?:br|p|li|div|h\d)\b[^<>]*>/gi;
const TAG = /<\/?[a-z][^<>]*>/gi;

export const isNode = (value: unknown): value is JsonNode =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** JSON-LD lets any property hold one value or a list. */
export function valuesOf(property: unknown): unknown[] {
  const list = isNode(property) ? (property['@list'] ?? property) : property;
  return [list].flat(2).filter((value) => value !== null && value !== undefined);
}

export function hasType(node: JsonNode, type: string): boolean {
  return textsOf(node['@type']).some(
    (name) => foldText(name).split(/[/:]/).pop() === foldText(type)
  );
}

/** Every node of a document, in the order written. */
export function nodesOf(document: unknown): JsonNode[] {
  const nodes: JsonNode[] = [];
  function visit(value: unknown, depth: number): void {
    if (typeof value !== 'object' || value === null) return;
    if (depth > MAX_DEPTH) throw new SyntaxError(`it is nested more than ${MAX_DEPTH} deep`);
    if (isNode(value)) nodes.push(value);
    for (const child of Object.values(value)) visit(child, depth + 1);
  }
  visit(document, 0);
  return nodes;
}

/** A value as plain text. Publishers leave HTML in it, often escaped twice. */
function paragraphsOf(value: unknown): string {
  const text = isNode(value) ? (value['@value'] ?? value.name) : value;
  if (typeof text !== 'string' && typeof text !== 'number') return '';
  const html = decodeHTML(String(text)).replace(LINE_ENDING_TAG, '\n').replace(TAG, '');
  return cleanParagraphs(decodeHTML(html));
}

export function textsOf(property: unknown): string[] {
  return valuesOf(property)
    .map((value) => cleanLine(paragraphsOf(value)))
    .filter(Boolean);
}

export function linesOf(value: unknown): string[] {
  return paragraphsOf(value).split('\n').filter(Boolean);
}
