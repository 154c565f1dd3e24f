import { capturesTable } from '../database/captures';
import { reviewLinesTable } from '../database/reviewLines';
import type { Capture } from '../domain/capture/capture';
import { queueReceipt } from '../services/capture/captureActions';
import { claimNextCapture, recordOutcome } from '../services/capture/uploadRecords';
import type { ParsedLine, ParsedReceipt } from '../shared/parsedLine';
import type { TestServices } from './testServices';

export const PHOTO = { uri: 'file:///tmp/receipt.jpg', mimeType: 'image/jpeg' };

export function buildParsedLine(overrides: Partial<ParsedLine> = {}): ParsedLine {
  return {
    rawText: 'WHITE RICE 500G',
    name: 'Rice',
    quantity: 500,
    unit: 'g',
    isPackCount: false,
    price: 2.5,
    discount: 0,
    confidence: 0.95,
    isFood: true,
    location: null,
    useBy: null,
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<ParsedReceipt> = {}): ParsedReceipt {
  return { lines: [buildParsedLine()], subtotal: null, purchasedAt: null, ...overrides };
}

/** Stores a receipt that is ready for review, with one line for each set of overrides. */
export async function seedReview(
  services: TestServices,
  lineOverrides: Partial<ParsedLine>[],
  captureOverrides: Partial<Capture> = {},
) {
  const { database } = services;
  const captureId = await queueReceipt(services, PHOTO);
  const capture = await claimNextCapture(database);
  if (!capture) throw new Error(`Capture ${captureId} was not queued`);
  await recordOutcome(database, captureId, {
    status: 'parsed',
    capture: { ...capture, ...captureOverrides },
    lines: lineOverrides.map(buildParsedLine),
  });
  return { captureId, lines: await reviewLinesTable.getAllBy(database, 'captureId', captureId) };
}

export async function getFirstCapture({ database }: TestServices): Promise<Capture | undefined> {
  return (await capturesTable.getAll(database))[0];
}
