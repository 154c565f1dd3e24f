import { z } from 'zod';
import { LOCATIONS, UNITS } from '../../shared/enums';

const lineSchema = z.object({
  rawText: z.string(),
  name: z.string(),
  quantity: z.number().positive(),
  unit: z.enum(UNITS),
  isPackCount: z.boolean(),
  price: z.number().nullable(),
  discount: z.number(),
  confidence: z.number().min(0).max(1),
  isFood: z.boolean(),
  location: z.enum(LOCATIONS).nullable(),
  useBy: z.iso.date().nullable(),
});

export const receiptSchema = z.object({
  lines: z.array(lineSchema),
  subtotal: z.number().nullable(),
  purchasedAt: z.iso.date().nullable(),
});

export const recordingSchema = z.object({ transcript: z.string(), lines: z.array(lineSchema) });
