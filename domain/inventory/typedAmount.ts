import { UNIT_WORDS } from '../../shared/itemList/unitWords';
import { parseNumber, type DecimalSeparator } from '../../shared/numbers';
import { toAmount, type Amount, type InputUnit } from '../../shared/units';
import { collapseWhitespace } from '../whitespace';

const MULTIPLIER = /^(\d+) ?[x×*] ?/;
const TRAILING_UNIT = /[a-z][a-z. ]*$/;
const MAX_TEXT_LENGTH = 40;

/**
 * Parses a quantity field: `1,5`, `1 1/2`, `2 lb` or `2 x 400 g`. A unit in `text` overrides
 * `selectedUnit`. Returns null if `text` is not an amount.
 */
export function parseTypedAmount(
  text: string,
  selectedUnit: InputUnit,
  decimalSeparator: DecimalSeparator,
  region?: string,
): Amount | null {
  const amountText = collapseWhitespace(text).toLowerCase();
  if (amountText.length > MAX_TEXT_LENGTH) return null;

  const packCount = Number(MULTIPLIER.exec(amountText)?.[1] ?? 1);
  const sizeText = amountText.replace(MULTIPLIER, '');
  const unitText = TRAILING_UNIT.exec(sizeText)?.[0].replace(/\./g, '');
  const unitWord =
    unitText === undefined ? { unit: selectedUnit, factor: 1 } : UNIT_WORDS.get(unitText);
  const size = parseNumber(sizeText.replace(TRAILING_UNIT, ''), decimalSeparator);
  return unitWord && size !== null
    ? toAmount(packCount * size * unitWord.factor, unitWord.unit, region)
    : null;
}
