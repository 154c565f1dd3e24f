import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CardList } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { replaceEntry } from '../../domain/ownRecipes/replaceEntry';
import { toDraftIngredient, type DraftIngredient } from '../../domain/ownRecipes/ownRecipe';
import { parseIngredientList } from '../../domain/recipeImport';
import type { RecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import { AddRow } from './AddRow';
import { AllergenSummary } from './AllergenSummary';
import { DraftIngredientRow } from './DraftIngredientRow';
import { IngredientSheet } from './IngredientSheet';
import { LineEntrySheet } from './LineEntrySheet';

const PREVIEW_ROW_COUNT = 3;

function parseLines(text: string): DraftIngredient[] {
  return parseIngredientList(text).map(toDraftIngredient);
}

export function IngredientSection({ form }: { form: RecipeForm }) {
  const ingredients = useWatch({ control: form.control, name: 'ingredients' });
  const [isAdding, setIsAdding] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedIngredient = editedIndex === null ? undefined : ingredients[editedIndex];

  function renderNewestFirst(pendingText: string) {
    const rows = [...ingredients, ...parseLines(pendingText)].map((ingredient, index) => (
      <DraftIngredientRow key={index} ingredient={ingredient} />
    ));
    return rows.length > 0 && <CardList>{rows.slice(-PREVIEW_ROW_COUNT).reverse()}</CardList>;
  }

  return (
    <View className="mt-2">
      <SectionHeading
        title="Ingredients"
        detail={ingredients.length > 0 ? 'Tap one to change it' : undefined}
      />
      <CardList>
        {ingredients.map((ingredient, index) => (
          <DraftIngredientRow
            key={index}
            ingredient={ingredient}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        <AddRow label="Add ingredients" onPress={() => setIsAdding(true)} />
      </CardList>
      {ingredients.length > 0 && (
        <AllergenSummary ingredients={ingredients} onReview={setEditedIndex} />
      )}
      {isAdding && (
        <LineEntrySheet
          title="Add ingredients"
          label="Ingredient"
          placeholder="e.g. 2 cloves garlic, crushed"
          autoCapitalize="none"
          onAdd={text => form.setField('ingredients', [...ingredients, ...parseLines(text)])}
          onClose={() => setIsAdding(false)}
          renderEntries={renderNewestFirst}
        />
      )}
      {editedIndex !== null && editedIngredient && (
        <IngredientSheet
          ingredient={editedIngredient}
          onReplace={replacements => {
            form.setField('ingredients', replaceEntry(ingredients, editedIndex, replacements));
            setEditedIndex(null);
          }}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}
