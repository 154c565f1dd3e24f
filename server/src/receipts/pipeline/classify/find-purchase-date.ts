import {
  countDaysBetween,
  isCalendarDate,
  type CalendarDate,
} from '../../../../../shared/dates.js';

const MAX_AGE_DAYS = 365;
const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const MONTH_NAME = `(?<month>${MONTHS.join('|')})[A-Z]{0,6}`;
/** The time often follows the year with no space between them. */
const YEAR = String.raw`(?<year>20\d\d|\d\d)(?=\D|$|\d\d?:)(?!:)`;

const UNAMBIGUOUS_FORMATS = [
  String.raw`(?<!\d)(?<year>20\d\d)[/.-](?<month>\d\d?)[/.-](?<day>\d\d?)`,
  String.raw`(?<!\d)(?<day>\d\d?)(?:ST|ND|RD|TH)?[ /-]?${MONTH_NAME}[ ,/-]{0,2}${YEAR}`,
  String.raw`${MONTH_NAME}\.? ?(?<day>\d\d?)(?:ST|ND|RD|TH)?[ ,.]{1,2}${YEAR}`,
].map(pattern => new RegExp(pattern));
const MONTH_FIRST = new RegExp(
  String.raw`(?<![\d/.-])(?<month>\d\d?)[/.-](?<day>\d\d?)[/.-]${YEAR}`,
);
const DAY_FIRST = new RegExp(String.raw`(?<![\d/.-])(?<day>\d\d?)[/.-](?<month>\d\d?)[/.-]${YEAR}`);
const YEAR_FIRST = /(?<![\d/.-])(?<year>\d\d)[/-](?<month>\d\d)[/-](?<day>\d\d)(?!\d)/;

const OTHER_DATE_KEYWORD =
  /EXPIR|\bEXP\b|RETURN|VALID|UNTIL|THRU|\bENDS?\b|BEFORE|\bBY\b|SINCE|BIRTH|\bDOB\b/;
const UK_OR_AUSTRALIAN_TEXT =
  /\bVAT\b|\bABN|\.CO\.UK|\.COM\.AU|EFTPOS|\bGBP\b|\bAUD\b|\bEUR\b|CLUBCARD|NECTAR/;
const CANADIAN_TEXT = /\b[GHP]ST\b|INTERAC|\.CA\b|\bCAD\b/;
const US_TEXT = /\b[A-Z]{2},? \d{5}\b|\d ?LBS?\b|SALES TAX|\bUSD\b|\bEBT\b|US DEBIT/;

/** Returns the one date of the past year that the rows can mean, or null if there are none or several. */
export function findPurchaseDate(
  rowTexts: readonly string[],
  today: CalendarDate,
): CalendarDate | null {
  const texts = rowTexts.map(text => text.toUpperCase());
  const formats = [...UNAMBIGUOUS_FORMATS, ...getNumericFormats(texts.join('\n'))];
  const datesByRow = texts
    .filter(text => !OTHER_DATE_KEYWORD.test(text))
    .map(text => formats.flatMap(format => parseDate(text, format) ?? []))
    .map(dates =>
      dates.filter(date => date <= today && countDaysBetween(date, today) <= MAX_AGE_DAYS),
    )
    .filter(dates => dates.length > 0);

  // A date printed twice, in two formats, settles its own ambiguity.
  const [firstRowDates = []] = datesByRow;
  const [date, ...otherDates] = new Set(
    firstRowDates.filter(candidate => datesByRow.every(dates => dates.includes(candidate))),
  );
  return date && otherDates.length === 0 ? date : null;
}

/** Returns true if `text` holds a date that could be that of a purchase, in any year. */
export function containsDate(text: string): boolean {
  const upperCaseText = text.toUpperCase();
  return (
    !OTHER_DATE_KEYWORD.test(upperCaseText) &&
    [...UNAMBIGUOUS_FORMATS, MONTH_FIRST, DAY_FIRST].some(format =>
      parseDate(upperCaseText, format),
    )
  );
}

function getNumericFormats(receiptText: string): RegExp[] {
  if (UK_OR_AUSTRALIAN_TEXT.test(receiptText)) return [DAY_FIRST];
  if (CANADIAN_TEXT.test(receiptText)) return [MONTH_FIRST, DAY_FIRST, YEAR_FIRST];
  return US_TEXT.test(receiptText) ? [MONTH_FIRST] : [MONTH_FIRST, DAY_FIRST];
}

function parseDate(text: string, format: RegExp): CalendarDate | null {
  const { year, month, day } = format.exec(text)?.groups ?? {};
  if (!year || !month || !day) return null;
  const monthNumber = MONTHS.includes(month) ? String(MONTHS.indexOf(month) + 1) : month;
  const date = `20${year.slice(-2)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}
