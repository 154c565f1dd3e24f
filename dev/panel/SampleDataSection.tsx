import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { automation } from '../automation';
import { updateControls } from '../controls';
import { SAMPLE_PANTRY } from '../samples/pantry';
import { SAMPLE_RECEIPTS, type SampleReceiptName } from '../samples/receipts';
import { useControl } from '../useControl';
import { Section } from './Section';

const CAMERA_OPTIONS = [
  ...Object.entries(SAMPLE_RECEIPTS).map(([name, { label }]) => ({
    name: name as SampleReceiptName,
    label,
  })),
  { name: null, label: 'My webcam' },
];

export function SampleDataSection({ onPantryLoaded }: { onPantryLoaded: () => void }) {
  const sampleReceipt = useControl('sampleReceipt');
  const pantryLoad = useMutation({
    mutationFn: () => automation.seedItems(SAMPLE_PANTRY),
    onSuccess: onPantryLoaded,
  });

  return (
    <Section title="Sample data">
      <Button
        label="Load a sample pantry"
        isCompact
        isLoading={pantryLoad.isPending}
        onPress={() => pantryLoad.mutate()}
      />
      {pantryLoad.isError && (
        <p role="alert" className="text-danger">
          {pantryLoad.error.message}
        </p>
      )}
      <fieldset>
        <legend className="py-1 text-text-muted">Receipt in front of the camera</legend>
        {CAMERA_OPTIONS.map(({ name, label }) => (
          <label key={label} className="flex h-8 cursor-pointer items-center gap-2.5">
            <input
              type="radio"
              name="sampleReceipt"
              checked={name === sampleReceipt}
              onChange={() => updateControls({ sampleReceipt: name })}
              className="size-4 accent-primary"
            />
            {label}
          </label>
        ))}
      </fieldset>
    </Section>
  );
}
