import type { UnitSystem } from '../domain/displaySettings';
import { toMajorUnits, type MinorUnits } from '../domain/money';
import type { DeviceLocale } from '../platform/system';
import { countDaysBetween, toLocalInstant, type CalendarDate } from '../shared/dates';
import type { Amount, InputUnit } from '../shared/units';
import { isKitchenUnit, toDisplayAmount, toKitchenFraction } from './displayAmount';
import { UNIT_LABELS } from './labels';

const PLURAL_UNIT_LABELS: Partial<Record<InputUnit, string>> = {
  cup: 'cups',
  quart: 'quarts',
  gallon: 'gallons',
};
const RELATIVE_DAY_LABELS: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};
const SPOON_TOLERANCE = 0.11;
const PIECE_TOLERANCE = 0.005;

export type Formatter = ReturnType<typeof createFormatter>;

/** Defers `create` to its first use: each `Intl` object costs a native call on Hermes. */
function createLazily<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

export function createFormatter(locale: DeviceLocale, unitSystem: UnitSystem, today: CalendarDate) {
  function createNumberFormat(options: Intl.NumberFormatOptions) {
    const getFormat = createLazily(() => new Intl.NumberFormat(locale.languageTag, options));
    return (value: number) => getFormat().format(value);
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions) {
    const getFormat = createLazily(() => new Intl.DateTimeFormat(locale.languageTag, options));
    return (date: CalendarDate | Date) =>
      getFormat().format(typeof date === 'string' ? toLocalInstant(date) : date);
  }

  const formatInteger = createNumberFormat({ maximumFractionDigits: 0 });
  const formatThreeDigits = createNumberFormat({ maximumSignificantDigits: 3 });
  const formatOneDecimal = createNumberFormat({ maximumFractionDigits: 1 });
  const formatCurrency = createNumberFormat({ style: 'currency', currency: locale.currency });
  const formatWholeCurrency = createNumberFormat({
    style: 'currency',
    currency: locale.currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const formatDayAndMonth = createDateFormat({ day: 'numeric', month: 'short' });
  const formatFullDate = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekday = createDateFormat({ weekday: 'long' });

  function formatNumberForUnit(quantity: number, unit: InputUnit): string {
    const tolerance = unit === 'pcs' ? PIECE_TOLERANCE : SPOON_TOLERANCE;
    const fraction = isKitchenUnit(unit) ? toKitchenFraction(quantity, tolerance) : null;
    if (fraction !== null) return fraction;
    if (quantity >= 100) return formatInteger(quantity);
    // Ounces are mostly converted from grams, and nobody measures 5.64 of them.
    const isOunces = (unit === 'oz' || unit === 'fl oz') && quantity >= 1;
    return isOunces ? formatOneDecimal(quantity) : formatThreeDigits(quantity);
  }

  /** "1.75 kg", "1½ tbsp", "12 pcs". */
  function formatAmount(amount: Amount): string {
    const { quantity, unit } = toDisplayAmount(amount, unitSystem);
    const quantityText = formatNumberForUnit(quantity, unit);
    const isPlural = quantity > 1 && quantityText !== formatInteger(1);
    if (unit === 'pcs') return `${quantityText} ${isPlural ? 'pcs' : 'pc'}`;
    return `${quantityText} ${(isPlural ? PLURAL_UNIT_LABELS[unit] : undefined) ?? UNIT_LABELS[unit]}`;
  }

  /** "12 Aug", with the year if it is not the current one. */
  function formatDate(date: CalendarDate): string {
    return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatFullDate(date);
  }

  return {
    locale,
    unitSystem,
    formatAmount,
    /** Like `formatAmount`, but a count has no unit, as in "6 tomatoes". */
    formatIngredientAmount: (amount: Amount) =>
      amount.unit === 'pcs' ? formatNumberForUnit(amount.quantity, 'pcs') : formatAmount(amount),
    formatMoney: (value: MinorUnits) => formatCurrency(toMajorUnits(value)),
    formatRoundedMoney: (value: MinorUnits) => formatWholeCurrency(toMajorUnits(value)),
    /** A number as the user would type it: no grouping, and the locale's decimal separator. */
    formatNumberInput: (value: number, fractionDigitCount?: number) =>
      (fractionDigitCount === undefined
        ? String(Number(value.toFixed(3)))
        : value.toFixed(fractionDigitCount)
      ).replace('.', locale.decimalSeparator),
    formatDate,
    /** "Today", "Tomorrow", "Yesterday", a weekday within six days, or else the date. */
    formatRelativeDate(date: CalendarDate): string {
      const dayCount = countDaysBetween(today, date);
      return (
        RELATIVE_DAY_LABELS[dayCount] ??
        (Math.abs(dayCount) < 7 ? formatWeekday(date) : formatDate(date))
      );
    },
    formatWeekday,
    formatShortWeekday: createDateFormat({ weekday: 'short' }),
    formatShortMonth: createDateFormat({ month: 'short' }),
    formatMonth: createDateFormat({ month: 'long', year: 'numeric' }),
    formatTime: createDateFormat({ hour: 'numeric', minute: '2-digit' }),
  };
}
