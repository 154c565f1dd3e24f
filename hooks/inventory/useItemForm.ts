import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import type { ItemDraft } from '../../domain/inventory/item';
import {
  createItemFormSchema,
  PROPOSED_USE_BY,
  type ItemFormValues,
} from '../../domain/inventory/itemForm';
import { proposeStorage } from '../../domain/inventory/proposals';
import { toMajorUnits } from '../../domain/money';
import type { CalendarDate } from '../../shared/dates';
import { findFood } from '../../shared/foods';
import type { Amount } from '../../shared/units';
import { toDisplayAmount } from '../../utils/displayAmount';
import type { Formatter } from '../../utils/formatter';

const ONE_PIECE: Amount = { quantity: 1, unit: 'pcs' };

/** The fields that a known name fills, until the user sets them. */
type FilledField = 'amount' | 'category' | 'location';

export type ItemForm = ReturnType<typeof useItemForm>;

/**
 * The state of the item fields. `initialDraft` is null for a blank form, dated `blankPurchasedAt`
 * or today. `isStored` is true for an item in the inventory, whose move into or out of the freezer
 * counts from today.
 */
export function useItemForm(
  initialDraft: ItemDraft | null,
  isStored: boolean,
  blankPurchasedAt?: CalendarDate,
) {
  const today = useToday();
  const formatter = useFormatter();
  const { decimalSeparator, region } = formatter.locale;
  const context = useMemo(
    () => ({ today, decimalSeparator, region, storedItem: isStored ? initialDraft : null }),
    [today, decimalSeparator, region, isStored, initialDraft],
  );
  const [defaultValues] = useState(() =>
    toFormValues(initialDraft ?? createBlankDraft(blankPurchasedAt ?? today), isStored, formatter),
  );
  const resolver = useMemo(() => zodResolver(createItemFormSchema(context)), [context]);
  const {
    control,
    setValue,
    handleSubmit,
    formState: { dirtyFields, isDirty, isSubmitted },
  } = useForm<ItemFormValues, unknown, ItemDraft>({ defaultValues, resolver });
  const userSetFieldsRef = useRef(new Set<FilledField>(getUserSetFields(initialDraft, isStored)));
  const hasEditedAmount = Boolean(dirtyFields.quantity) || Boolean(dirtyFields.unit);

  function setField<Name extends keyof ItemFormValues>(name: Name, value: ItemFormValues[Name]) {
    setValue<keyof ItemFormValues>(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function markUserSet(field: FilledField) {
    userSetFieldsRef.current.add(field);
  }

  function fillFromName(name: string) {
    const userSetFields = userSetFieldsRef.current;
    const { category, location } = proposeStorage(name);
    if (!userSetFields.has('category')) setField('category', category);
    if (!userSetFields.has('location')) setField('location', location);
    if (!userSetFields.has('amount')) {
      const { quantity, unit } = toAmountFields(findFood(name)?.packSize ?? ONE_PIECE, formatter);
      setField('unit', unit);
      setField('quantity', quantity);
    }
  }

  /** Calls `onValid` with the draft, or else shows each error beside its field. */
  function submitForm(onValid: (draft: ItemDraft) => void) {
    void handleSubmit(draft => {
      // The field shows a rounded amount, which must not replace the exact one unless it was edited.
      const keepsAmount = initialDraft && !hasEditedAmount;
      onValid(
        keepsAmount
          ? { ...draft, quantity: initialDraft.quantity, unit: initialDraft.unit }
          : draft,
      );
    })();
  }

  return { control, context, hasChanges: isDirty, setField, markUserSet, fillFromName, submitForm };
}

function getUserSetFields(initialDraft: ItemDraft | null, isStored: boolean): FilledField[] {
  if (isStored) return ['amount', 'category', 'location'];
  if (!initialDraft) return [];
  const proposal = proposeStorage(initialDraft.name);
  const statedFields = (['category', 'location'] as const).filter(
    field => initialDraft[field] !== proposal[field],
  );
  return ['amount', ...statedFields];
}

function createBlankDraft(purchasedAt: CalendarDate): ItemDraft {
  return {
    name: '',
    ...ONE_PIECE,
    ...proposeStorage(''),
    purchasedAt,
    useBy: null,
    isUseByEstimated: false,
    pricePaid: null,
  };
}

function toAmountFields(
  amount: Amount,
  formatter: Formatter,
): Pick<ItemFormValues, 'quantity' | 'unit'> {
  const { quantity, unit } = toDisplayAmount(amount, formatter.unitSystem);
  return { quantity: formatter.formatNumberInput(quantity), unit };
}

function toFormValues(draft: ItemDraft, isStored: boolean, formatter: Formatter): ItemFormValues {
  const { name, category, location, purchasedAt, useBy, isUseByEstimated, pricePaid } = draft;
  // A known food under review has no date only if the user cleared it. A stored item keeps its
  // own lack of a date through `proposeFormUseBy`.
  const isProposed = useBy === null ? isStored || findFood(name) === null : isUseByEstimated;
  return {
    name,
    category,
    location,
    purchasedAt,
    ...toAmountFields(draft, formatter),
    useBy: isProposed ? PROPOSED_USE_BY : useBy,
    price: pricePaid === null ? '' : formatter.formatNumberInput(toMajorUnits(pricePaid), 2),
  };
}
