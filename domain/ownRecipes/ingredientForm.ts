import { z } from 'zod';
import type { DecimalSeparator } from '../../shared/numbers';
import type { InputUnit } from '../../shared/units';
import {
  foodNameSchema,
  isQuantityInRange,
  QUANTITY_RANGE_MESSAGE,
} from '../inventory/fieldSchemas';
import { parseTypedAmount } from '../inventory/typedAmount';
import { MAX_NOTE_LENGTH } from './limits';
import type { DraftIngredient } from './ownRecipe';

export interface IngredientFormValues extends Pick<
  DraftIngredient,
  'name' | 'optional' | 'isConfirmed'
> {
  /** Blank for an ingredient without an amount. */
  quantity: string;
  unit: InputUnit;
  note: string;
}

const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer`);

/** Returns why a parsed ingredient cannot be saved as it is, or null. */
export function getIngredientError({ name, quantity, note }: DraftIngredient): string | null {
  if (!foodNameSchema.safeParse(name).success) return 'Shorten the name';
  if (!noteSchema.safeParse(note ?? '').success) return 'Shorten the note';
  return quantity === null || isQuantityInRange(quantity) ? null : 'Check the amount';
}

export function createIngredientFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<DraftIngredient, IngredientFormValues> {
  return z
    .object({
      name: foodNameSchema,
      quantity: z.string().trim(),
      unit: z.custom<InputUnit>(),
      note: noteSchema.transform(note => note || null),
      optional: z.boolean(),
      isConfirmed: z.boolean(),
    })
    .transform(({ quantity, unit, ...fields }, context) => {
      const amount = parseTypedAmount(quantity, unit, decimalSeparator);
      if (quantity !== '' && !(amount && isQuantityInRange(amount.quantity))) {
        const message = amount
          ? QUANTITY_RANGE_MESSAGE
          : `Enter an amount such as 2, 1${decimalSeparator}5 or 1/2`;
        context.addIssue({ code: 'custom', path: ['quantity'], message });
      }
      return { ...fields, quantity: amount?.quantity ?? null, unit: amount?.unit ?? null };
    });
}
