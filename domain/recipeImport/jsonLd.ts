import { parseJson } from '../json';
import { listScripts } from './html';

export type JsonObject = Record<string, unknown>;

/** Bounds recursion. Real pages nest a recipe about five levels deep. */
export const MAX_DEPTH = 12;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** JSON-LD allows one value wherever it allows a list. */
export function toList(value: unknown): unknown[] {
  return Array.isArray(value) ? value.flat(2) : [value];
}

/** Repairs what publishing systems commonly break: wrappers, raw line breaks and trailing commas. */
function repairJson(script: string): string {
  // The brackets make a list of one object, or of several whose own brackets were cut off.
  return `[${script.slice(script.indexOf('{'), script.lastIndexOf('}') + 1)}]`
    .replace(/\s+/g, ' ')
    .replace(/, ?([\]}])/g, '$1')
    .replace(/\\(.)/g, (escape, character: string) =>
      '"\\/bfnrtu'.includes(character) ? escape : character,
    );
}

function isRecipeNode(node: JsonObject): boolean {
  return toList(node['@type']).some(type => typeof type === 'string' && /\brecipe$/i.test(type));
}

function collectRecipeNodes(value: unknown, depth: number): JsonObject[] {
  if (typeof value !== 'object' || value === null || depth > MAX_DEPTH) return [];
  if (isJsonObject(value) && isRecipeNode(value)) return [value];
  return Object.values(value).flatMap(child => collectRecipeNodes(child, depth + 1));
}

/** Returns the schema.org Recipe objects of a page, in document order. */
export function listRecipeNodes(html: string): JsonObject[] {
  return listScripts(html)
    .filter(script => script.includes('@type') && /recipe/i.test(script))
    .flatMap(script => collectRecipeNodes(parseJson(script) ?? parseJson(repairJson(script)), 0));
}
