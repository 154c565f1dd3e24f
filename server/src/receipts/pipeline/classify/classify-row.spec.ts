import { describe, expect, it } from 'vitest';
import { classifyRow } from './classify-row.js';
import { getExpectedCents } from './receipt-row.js';

const classifyText = (text: string) => classifyRow({ text, confidence: 1 });

describe('classifyRow', () => {
  it.each([
    'OAT MILK  2.49',
    'OAT MILK  $2.49 F',
    'OAT MILK  £2.49D',
    'OAT MILK  2,49 €',
    'OAT MILK  2. 49 N',
    'OAT MILK  f2.49',
    'OAT MILK  2.49 0',
    'OAT MILK  2.49*',
    'OAT MILK......2.49',
    'OAT MILK2.49',
    'OAT MILK  004900012345 F  2.49 N',
    'OAT MILK  004900012345KF  2.49 X',
    'E  1234567 OAT MILK  2.49',
    '06038312345  OAT MILK  MRJ  2.49',
    '*OAT MILK  2.49',
    'OAT MILK  2.99  2.49 S',
  ])('reads the description and price of "%s"', text => {
    expect(classifyText(text)).toMatchObject({ kind: 'item', description: 'OAT MILK', cents: 249 });
  });

  it('reads letters in a price as the digits that they resemble', () => {
    expect(classifyText('OAT MILK  l.O5').cents).toBe(105);
  });

  it('does not take a size for the price', () => {
    expect(classifyText('COLA 1.25L')).toMatchObject({ description: 'COLA 1.25L', cents: null });
  });

  it.each([
    ['1.50 lb @ 2.00/lb', 1.5, 'lb'],
    ['1.50 1b @ 1 1b /2.00', 1.5, 'lb'],
    ['1.50 Ib 2.00 /Ib', 1.5, 'lb'],
    ['(N) 1.50 lb x 2.00/lb', 1.5, 'lb'],
    ['0.750 kg NET @ $4.00/kg', 0.75, 'kg'],
    ['0,750 kg x 4,00 €/kg', 0.75, 'kg'],
    ['250 g @ $1.20/100g', 250, 'g'],
    ['3 @ 1.00', 3, 'pcs'],
    ['3 0 1.00', 3, 'pcs'],
    ['2 x £1.50', 2, 'pcs'],
    ['6 @ 2/ $1.00', 6, 'pcs'],
    ['3 AT 1 FOR 1.00', 3, 'pcs'],
    ['Qty 2 @ $1.50 each', 2, 'pcs'],
    ['4 qty @ 4 / 3.00', 4, 'pcs'],
    ['3EA @ 1.00/EA', 3, 'pcs'],
  ])('reads "%s" as a measure worth 3.00', (text, quantity, unit) => {
    const row = classifyText(text);
    expect(row).toMatchObject({ kind: 'detail', cents: null, measure: { quantity, unit } });
    expect(getExpectedCents(row.measure)).toBe(300);
  });

  it.each([
    ['SUB TOTAL  9.00', 'subtotal'],
    ['SUBT0TAI  9.00', 'subtotal'],
    ['**** BALANCE  9.00', 'total'],
    ['12 BALANCE DUE  £9.00', 'total'],
    ['Total for 7 items:  $9.00', 'total'],
    ['TAX 1  7.000 %  0.63', 'tax'],
    ['VISA TEND  9.00', 'payment'],
    ['CHANGE DUE  0.00', 'payment'],
    ['MFR COUPON  0.50', 'discount'],
    ['0000312345 /1234567  2.20-', 'discount'],
    ['Loyalty Price Saving  -£0.50', 'discount'],
    ['Member deal  ($0.50)', 'discount'],
    ['You saved  0.50', 'saving'],
    ['Regular Price  3.99', 'regular_price'],
    ['** VOIDED ENTRY **', 'void'],
    ['27-PRODUCE', 'department'],
    ['TARE 0.01 lb', 'other'],
    ['COLGATE TOTAL  3.99', 'item'],
    ['CASHEWS  3.99', 'item'],
    ['CARDAMOM  3.99', 'item'],
  ])('classifies "%s" as %s', (text, kind) => {
    expect(classifyText(text).kind).toBe(kind);
  });
});
