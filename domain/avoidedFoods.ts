import { findFood, normalizeName } from '../shared/foods';
import { collapseWhitespace } from './whitespace';

/** Splits "olives, leeks and celery" into names. "Mac and cheese" stays whole. */
export function splitFoodNames(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map(collapseWhitespace)
    .flatMap(name => {
      const parts = name.replace(/^(?:and|or) /i, '').split(/ (?:and|or|&) /i);
      return parts.length === 1 || parts.every(part => findFood(part) !== null) ? parts : name;
    })
    .filter(name => normalizeName(name) !== '');
}

/** Appends each of `names` that is not already in `avoidedFoods` under any spelling. */
export function addAvoidedFoods(
  avoidedFoods: readonly string[],
  names: readonly string[],
): string[] {
  const allNames = [...avoidedFoods, ...names];
  const normalizedNames = allNames.map(name => normalizeName(name));
  return allNames.filter((name, index) => normalizedNames.indexOf(normalizeName(name)) === index);
}
