import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card, CardList } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { splitSteps } from '../../domain/recipeImport';
import type { RecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import { formatCount } from '../../utils/text';
import { AddRow } from './AddRow';
import { LineEntrySheet } from './LineEntrySheet';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

export function StepSection({ form }: { form: RecipeForm }) {
  const steps = useWatch({ control: form.control, name: 'steps' });
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const lastStep = steps[steps.length - 1];

  return (
    <View className="mt-2">
      <SectionHeading
        title="Steps"
        detail={steps.length > 0 ? formatCount(steps.length, 'step') : undefined}
      />
      <CardList>
        {steps.map((step, index) => (
          <StepRow
            key={index}
            number={index + 1}
            text={step}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <AddRow label="Add steps" onPress={() => setIsAdding(true)} />
      </CardList>
      {isAdding && (
        <LineEntrySheet
          title="Add steps"
          label={`Step ${steps.length + 1}`}
          placeholder="e.g. Simmer for 10 minutes"
          autoCapitalize="sentences"
          onAdd={text => form.setField('steps', [...steps, ...splitSteps(text)])}
          onClose={() => setIsAdding(false)}
          renderEntries={() =>
            lastStep !== undefined && (
              <Card>
                <StepRow number={steps.length} text={lastStep} />
              </Card>
            )
          }
        />
      )}
      {editedIndex !== null && (
        <StepSheet
          steps={steps}
          index={editedIndex}
          onChange={editedSteps => {
            form.setField('steps', editedSteps);
            setEditedIndex(null);
          }}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}
