import type { CalendarDate } from '../shared/dates';
import type { Season } from '../shared/enums';

/** ISO 3166 codes of the regions whose population lives mostly south of the equator. */
const SOUTHERN_REGION_CODES = new Set(
  (
    'AO AQ AR AS AU BI BO BR BV BW CC CD CG CK CL CX EC FJ FK GS HM ID IO KE KM LS MG MU MW MZ ' +
    'NA NC NF NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW'
  ).split(' '),
);

/** Returns the meteorological season. An unknown `regionCode` counts as northern. */
export function getSeason(date: CalendarDate, regionCode: string): Season {
  const monthOffset = SOUTHERN_REGION_CODES.has(regionCode.toUpperCase()) ? 6 : 0;
  const monthsSinceDecember = (Number(date.slice(5, 7)) + monthOffset) % 12;
  if (monthsSinceDecember < 3) return 'winter';
  if (monthsSinceDecember < 6) return 'spring';
  return monthsSinceDecember < 9 ? 'summer' : 'autumn';
}
