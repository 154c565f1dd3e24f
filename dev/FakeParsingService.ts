import type { ParsingService } from '../services/parsing/parsingService';
import type { ParsedLine, ParsedReceipt, ParsedRecording } from '../shared/parsedLine';

const RESPONSE_DELAY_MILLISECONDS = 800;

type CannedLine = Pick<ParsedLine, 'rawText' | 'name' | 'quantity' | 'unit'> & Partial<ParsedLine>;

const RECEIPT_LINES: CannedLine[] = [
  { rawText: 'CHKN BREAST 680G', name: 'Chicken breast', quantity: 680, unit: 'g', price: 7.48 },
  { rawText: 'BABY SPIN 150G', name: 'Spinach', quantity: 150, unit: 'g', price: 2.98 },
  { rawText: 'LG EGGS 12CT', name: 'Eggs', quantity: 12, unit: 'pcs', price: 3.24 },
  { rawText: 'WHITE RICE 500G', name: 'Rice', quantity: 500, unit: 'g', price: 2.5 },
  { rawText: 'WHL MILK', name: 'Milk', quantity: 1, unit: 'pcs', price: 1.86, isPackCount: true },
  {
    rawText: 'HNY CRN MX',
    name: 'Hny crn mx',
    quantity: 1,
    unit: 'pcs',
    price: 5.49,
    confidence: 0.4,
  },
  { rawText: 'BAG FEE', name: 'Bag fee', quantity: 1, unit: 'pcs', price: 0.1, isFood: false },
];
const RECEIPT_SUBTOTAL = 23.65;

const TRANSCRIPT = 'two litres of milk, a dozen eggs and some peas in the freezer';
const RECORDING_LINES: CannedLine[] = [
  { rawText: 'two litres of milk', name: 'Milk', quantity: 2, unit: 'l' },
  { rawText: 'a dozen eggs', name: 'Eggs', quantity: 12, unit: 'pcs' },
  {
    rawText: 'some peas in the freezer',
    name: 'Peas',
    quantity: 1,
    unit: 'pcs',
    isPackCount: true,
    location: 'freezer',
  },
];

function toParsedLine(line: CannedLine): ParsedLine {
  return {
    isPackCount: false,
    price: null,
    discount: 0,
    confidence: 0.95,
    isFood: true,
    location: null,
    useBy: null,
    ...line,
  };
}

/** The delay leaves the progress state on screen long enough to inspect. */
function resolveAfterDelay<Response>(response: Response): Promise<Response> {
  return new Promise(resolve => setTimeout(() => resolve(response), RESPONSE_DELAY_MILLISECONDS));
}

/** Returns the same canned lines for any media, without calling the server. */
export class FakeParsingService implements ParsingService {
  parseReceipt(): Promise<ParsedReceipt> {
    return resolveAfterDelay({
      lines: RECEIPT_LINES.map(toParsedLine),
      subtotal: RECEIPT_SUBTOTAL,
      purchasedAt: null,
    });
  }

  parseRecording(): Promise<ParsedRecording> {
    return resolveAfterDelay({ transcript: TRANSCRIPT, lines: RECORDING_LINES.map(toParsedLine) });
  }
}
