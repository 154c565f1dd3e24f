import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ItemFields } from '../../components/inventory/ItemFields';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCloseAfterSave } from '../../components/useCloseAfterSave';
import { useFormatter } from '../../contexts/FormatterContext';
import { isAmountEstimated } from '../../domain/capture/reviewLine';
import { toMinorUnits } from '../../domain/money';
import { useSaveLine } from '../../hooks/capture/useReviewActions';
import { useReview } from '../../hooks/capture/useReviews';
import { useItemForm } from '../../hooks/inventory/useItemForm';
import type { StackScreenProps } from '../../navigation/types';
import type { ParsedLine } from '../../shared/parsedLine';
import type { Formatter } from '../../utils/formatter';
import { ReceiptPhotoButton } from '../capture/ReceiptPhotoButton';

export function ReviewLineScreen({ route }: StackScreenProps<'ReviewLine'>) {
  const { captureId, lineId } = route.params;
  const formatter = useFormatter();
  const review = useReview(captureId);
  // Read once, so that the screen keeps its content while it closes after a save.
  const [line] = useState(() => review?.lines.find(({ id }) => id === lineId) ?? null);
  const { isSavedRef, closeEditor } = useCloseAfterSave();
  const form = useItemForm(line?.draft ?? null, false, review?.capture.purchasedAt);
  const save = useSaveLine(closeEditor);

  return (
    <Screen
      footer={
        <Button
          label="Save"
          isLoading={save.isPending}
          isDisabled={save.isSuccess}
          onPress={() => form.submitForm(draft => save.run({ captureId, lineId, draft }))}
        />
      }
    >
      <TopBar actions={review && <ReceiptPhotoButton capture={review.capture} />} />
      <ScreenScrollView>
        <ScreenTitle
          title={line ? 'Edit line' : 'Add a line'}
          subtitle={line?.parsed?.rawText ? describeSource(line.parsed, formatter) : undefined}
        />
        {line && isAmountEstimated(line) && (
          <Banner
            message="No size was given, so the quantity is a typical pack."
            className="mb-4"
          />
        )}
        <ItemFields form={form} autoFocus={!line} />
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}

function describeSource({ rawText, discount }: ParsedLine, { formatMoney }: Formatter): string {
  const discountText = discount > 0 ? `, with ${formatMoney(toMinorUnits(discount))} off` : '';
  return `From “${rawText}”${discountText}`;
}
