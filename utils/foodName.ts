import { capitalize } from '../shared/capitalize';
import { findFood } from '../shared/foods';

const PROPER_ADJECTIVE =
  /^(Greek|French|Italian|English|Swiss|Thai|Chinese|Brussels|Dijon|Worcester)/;

/** Lower-cases a food that the keyboard capitalized. An unknown name may be a brand, so it stays. */
export function toMidSentenceName(name: string): string {
  const lowerCaseName = name.toLowerCase();
  const isCapitalizedByKeyboard =
    name === capitalize(lowerCaseName) && !PROPER_ADJECTIVE.test(name);
  return isCapitalizedByKeyboard && findFood(name) ? lowerCaseName : name;
}
