import { describe, expect, it } from 'vitest';
import { findPurchaseDate } from './find-purchase-date.js';

const TODAY = '2026-06-20';

describe('findPurchaseDate', () => {
  it.each([
    '06/18/26 14:02',
    '18/06/2026',
    '18.06.26',
    '2026-06-18',
    '18JUN2026',
    'June 18, 2026',
    '06/18/2614:02',
  ])('reads "%s"', text => {
    expect(findPurchaseDate([text], TODAY)).toBe('2026-06-18');
  });

  it('returns null when day and month could be either way round', () => {
    expect(findPurchaseDate(['05/06/26'], TODAY)).toBeNull();
  });

  it('reads the day first on a receipt with VAT', () => {
    expect(findPurchaseDate(['VAT NO 123', '05/06/26'], TODAY)).toBe('2026-06-05');
  });

  it('reads the month first on a receipt with a ZIP code', () => {
    expect(findPurchaseDate(['DAYTON OH 45402', '05/06/26'], TODAY)).toBe('2026-05-06');
  });

  it('ignores a date after today', () => {
    expect(findPurchaseDate(['06/21/26'], TODAY)).toBeNull();
  });

  it('ignores a date more than a year ago', () => {
    expect(findPurchaseDate(['06/18/24'], TODAY)).toBeNull();
  });

  it('ignores the date of an offer', () => {
    expect(findPurchaseDate(['06/18/26', 'OFFER VALID FROM 06/15/26'], TODAY)).toBe('2026-06-18');
  });

  it('returns null for two different dates', () => {
    expect(findPurchaseDate(['06/18/26', '06/15/26'], TODAY)).toBeNull();
  });
});
