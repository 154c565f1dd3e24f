import type { ProposedDeduction } from '../../domain/cooking/deductionPreview';
import { parseNumber } from '../../shared/numbers';
import { convertAmount, toAmount, type Amount, type InputUnit } from '../../shared/units';
import { toDisplayAmount } from '../../utils/displayAmount';
import type { Formatter } from '../../utils/formatter';

export interface AmountInput {
  text: string;
  /** Exact, where `text` may be rounded. Null when nothing is to be deducted. */
  amount: Amount | null;
  isValid: boolean;
}

/** The unit of a row's field: that of its default amount, or else the item's own. */
export function getInputUnit(
  { defaultAmount, item }: ProposedDeduction,
  formatter: Formatter,
): InputUnit {
  const amount = defaultAmount ?? item;
  return formatter.unitSystem === 'us' ? toDisplayAmount(amount, 'us').unit : amount.unit;
}

export function createInput(
  amount: Amount | null,
  unit: InputUnit,
  formatter: Formatter,
): AmountInput {
  if (amount === null) return { text: '', amount, isValid: true };
  const unitSize = toAmount(1, unit);
  const quantity = (convertAmount(amount, unitSize.unit) ?? 0) / unitSize.quantity;
  return { text: formatter.formatNumberInput(quantity), amount, isValid: true };
}

/** An empty field and 0 both deduct nothing. */
export function parseInput(text: string, unit: InputUnit, formatter: Formatter): AmountInput {
  const quantity = text.trim() === '' ? 0 : parseNumber(text, formatter.locale.decimalSeparator);
  return { text, amount: quantity ? toAmount(quantity, unit) : null, isValid: quantity !== null };
}
