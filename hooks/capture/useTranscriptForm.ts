import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import type { Capture } from '../../domain/capture/capture';
import { createTranscriptSchema, type ParsedTranscript } from '../../domain/capture/transcript';
import { saveTranscript } from '../../services/capture/saveTranscript';
import { useAction } from '../useAction';

/** The text of `capture`, or of a new list if it is null. Saving parses it on the device. */
export function useTranscriptForm(capture: Capture | null, onSaved: (captureId: string) => void) {
  const today = useToday();
  const { decimalSeparator, region } = useFormatter().locale;
  const save = useAction(saveTranscript, { isExclusive: true, onSuccess: onSaved });
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm<{ text: string }, unknown, ParsedTranscript>({
    defaultValues: { text: capture?.transcript ?? '' },
    resolver: zodResolver(createTranscriptSchema({ today, decimalSeparator, region })),
  });

  return {
    control,
    hasChanges: isDirty,
    isSaving: save.isPending || save.isSuccess,
    submitForm: () =>
      void handleSubmit(parsed => save.run({ ...parsed, captureId: capture?.id }))(),
  };
}
