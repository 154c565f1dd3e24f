import { z } from 'zod';
import type { CalendarDate } from '../../shared/dates';
import { CATEGORIES, LOCATIONS, UNITS } from '../../shared/enums';
import type { DecimalSeparator } from '../../shared/numbers';
import type { Amount, InputUnit } from '../../shared/units';
import {
  createPriceSchema,
  foodNameSchema,
  isQuantityInRange,
  QUANTITY_RANGE_MESSAGE,
} from './fieldSchemas';
import type { ItemDraft } from './item';
import { isFreezerMove, proposeUseBy, proposeUseByAfterMove } from './proposals';
import { parseTypedAmount } from './typedAmount';

export const PROPOSED_USE_BY = 'proposed';

export interface ItemFormValues extends Pick<
  ItemDraft,
  'name' | 'category' | 'location' | 'purchasedAt'
> {
  quantity: string;
  unit: InputUnit;
  /** An entered date, null once cleared, or `PROPOSED_USE_BY`, which follows the other fields. */
  useBy: string | null;
  price: string;
}

export interface ItemFormContext {
  today: CalendarDate;
  decimalSeparator: DecimalSeparator;
  region: string;
  /** The item being edited, if it is already in the inventory. */
  storedItem: ItemDraft | null;
}

type DatedValues = Pick<ItemFormValues, 'name' | 'category' | 'location' | 'purchasedAt'>;

/** Returns the estimated use-by date that fits the form's other fields. */
export function proposeFormUseBy(
  values: DatedValues,
  { storedItem, today }: ItemFormContext,
): CalendarDate | null {
  if (!storedItem) return proposeUseBy(values, values.purchasedAt);
  if (isFreezerMove(storedItem.location, values.location))
    return proposeUseByAfterMove(values, today);

  // The stored date may be cleared or count from a freezer move, so only a new estimate replaces it.
  const estimate = proposeUseBy(values, values.purchasedAt);
  const isUnchanged = estimate === proposeUseBy(storedItem, storedItem.purchasedAt);
  return isUnchanged ? storedItem.useBy : estimate;
}

export function createItemFormSchema(
  context: ItemFormContext,
): z.ZodType<ItemDraft, ItemFormValues> {
  const { decimalSeparator, region } = context;
  const amountSchema = z
    .object({ quantity: z.string(), unit: z.custom<InputUnit>() })
    .transform(
      ({ quantity, unit }): Amount =>
        parseTypedAmount(quantity, unit, decimalSeparator, region) ?? {
          quantity: NaN,
          unit: 'pcs',
        },
    )
    .pipe(
      z.object({
        quantity: z
          .number(`Enter an amount such as 2, 1${decimalSeparator}5 or 1/2`)
          .refine(isQuantityInRange, QUANTITY_RANGE_MESSAGE),
        unit: z.enum(UNITS),
      }),
    );

  // As an intersection, the amount is checked even while another field is invalid.
  return z
    .object({
      name: foodNameSchema,
      category: z.enum(CATEGORIES),
      location: z.enum(LOCATIONS),
      purchasedAt: z.string(),
      useBy: z.string().nullable(),
      price: createPriceSchema(decimalSeparator),
    })
    .and(amountSchema)
    .transform(({ useBy, price, ...fields }) => {
      const proposedUseBy = useBy === PROPOSED_USE_BY ? proposeFormUseBy(fields, context) : null;
      return {
        ...fields,
        useBy: useBy === PROPOSED_USE_BY ? proposedUseBy : useBy,
        isUseByEstimated: proposedUseBy !== null,
        pricePaid: price,
      };
    });
}
