export interface SampleReceipt {
  label: string;
  storeName: string;
  /** The printed description and the price. A negative price is a discount on the line above. */
  lines: [description: string, price: number][];
}

export const SAMPLE_RECEIPTS = {
  fiveFoods: {
    label: 'Five foods and a bag',
    storeName: 'MAPLE STREET MARKET',
    lines: [
      ['WHITE RICE 500G', 2.5],
      ['LARGE EGGS 12CT', 3.24],
      ['BABY SPINACH 200G', 2.98],
      ['WHOLE MILK 1L', 1.86],
      ['MUSHROOMS 250G', 2.29],
      ['BAG FEE', 0.1],
    ],
  },
  weeklyShop: {
    label: 'Weekly shop',
    storeName: 'HARBOR GROCERS',
    lines: [
      ['BNLS SKNLS CHKN BRST', 7.48],
      ['ORG BABY SPIN 5OZ', 2.98],
      ['GRND BEEF 1LB', 5.99],
      ['SHRP CHEDDAR 8OZ', 3.79],
      ['COUPON', -0.5],
      ['GREEK YOGURT 32OZ', 4.49],
      ['BANANAS', 1.22],
      ['YELLOW ONIONS 3LB', 2.89],
      ['SPAGHETTI 16OZ', 1.39],
      ['CRUSHED TOMATOES 28OZ', 1.99],
      ['FRZ PEAS 12OZ', 1.49],
      ['SOURDOUGH BREAD', 4.25],
      ['PAPER TOWELS 2PK', 3.97],
      ['DISH SOAP', 2.79],
    ],
  },
} satisfies Record<string, SampleReceipt>;

export type SampleReceiptName = keyof typeof SAMPLE_RECEIPTS;
